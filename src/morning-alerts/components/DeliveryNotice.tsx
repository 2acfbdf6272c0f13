import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/connection';
import { useAreAlertsUnavailable } from '@/morning-alerts/hooks/useAreAlertsUnavailable';
import {
  useNotificationPermission,
  usePermissionRequest,
} from '@/morning-alerts/hooks/useNotificationPermission';
import { usePushRegistration } from '@/morning-alerts/hooks/usePushRegistration';
import { useServices } from '@/platform/services';
import { icons, type IconSymbol } from '@/ui/icons';
import { TextButton } from '@/ui/TextButton';

import { NoticeBox } from './NoticeBox';

const BELL_OFF_ICON: IconSymbol = { ios: 'bell.slash', android: 'notifications_off' };

/** Says why an alert would not arrive. Renders nothing while no obstacle is known. */
export function DeliveryNotice({ hasEnabledAlert }: { hasEnabledAlert: boolean }): ReactNode {
  const { notifications } = useServices();
  const areAlertsUnavailable = useAreAlertsUnavailable();
  const permission = useNotificationPermission();
  const requestPermission = usePermissionRequest();
  const registration = usePushRegistration();
  const isOffline = useIsOffline();

  if (areAlertsUnavailable) {
    return (
      <NoticeBox
        icon={BELL_OFF_ICON}
        title="Morning alerts are unavailable"
        message="Seaward can’t send notifications right now. Your alert settings are kept."
      />
    );
  }
  if (hasEnabledAlert && permission && permission.status !== 'granted') {
    return (
      <NoticeBox
        icon={BELL_OFF_ICON}
        title="Notifications are off"
        message="Alerts can’t reach this phone until you allow notifications for Seaward."
      >
        {permission.canAskAgain && (
          <TextButton label="Allow notifications" color="notice" onPress={requestPermission} />
        )}
        {permission.status === 'denied' && (
          <TextButton role="link" label="Open settings" color="notice" onPress={notifications.openSettings} />
        )}
      </NoticeBox>
    );
  }
  if (hasEnabledAlert && registration.hasFailed && !isOffline) {
    return (
      <NoticeBox
        icon={icons.warning}
        title="Couldn’t set up this phone"
        message="Alerts may not reach it yet. We’ll keep trying."
      >
        <TextButton
          label={registration.isFetching ? 'Retrying…' : 'Retry'}
          aria-label="Retry setting up this phone"
          color="notice"
          disabled={registration.isFetching}
          onPress={registration.retry}
        />
      </NoticeBox>
    );
  }
  return null;
}
