import type { ReactNode } from 'react';

import type { NearMeState } from '@/search/hooks/useNearMe';
import { Banner } from '@/ui/Banner';
import { icons, type IconSymbol } from '@/ui/icons';
import { TextButton } from '@/ui/TextButton';

const LOCATION_OFF_ICON: IconSymbol = { ios: 'location.slash', android: 'near_me_disabled' };

type NearMeNoticeProps = { status: NearMeState['status']; onRetry: () => void };

/** Says why Near me has no result. Renders nothing in the other states. */
export function NearMeNotice({ status, onRetry }: NearMeNoticeProps): ReactNode {
  const retryButton = <TextButton label="Retry" color="notice" onPress={onRetry} />;
  switch (status) {
    case 'denied':
      return (
        <Banner
          icon={LOCATION_OFF_ICON}
          title="Location off — search by name instead"
          message="To use Near me, allow location for Seaward in your phone’s settings."
        />
      );
    case 'timedOut':
      return (
        <Banner
          icon={icons.clock}
          title="Finding you took too long"
          message="Try again outdoors, or search by name."
          action={retryButton}
        />
      );
    case 'failed':
      return (
        <Banner
          icon={icons.warning}
          title="Couldn’t find your location"
          message="Check that your phone’s location is on, or search by name."
          action={retryButton}
        />
      );
    default:
      return null;
  }
}
