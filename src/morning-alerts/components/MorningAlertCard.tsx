import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMember } from '@/account/store';
import type { Beach } from '@/catalog/beaches';
import { formatAlertTime } from '@/morning-alerts/alertTimes';
import { useAlert } from '@/morning-alerts/hooks/useAlert';
import { useNow } from '@/time/clock';
import { icons, type IconSymbol } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';

import { DeliveryNotice } from './DeliveryNotice';

const ENABLED_ICON: IconSymbol = { ios: 'bell.badge.fill', android: 'notifications_active' };

/** The row on the Beach screen that opens the beach's alert. */
export function MorningAlertCard({ beach }: { beach: Beach }): ReactNode {
  const { alert } = useAlert(beach.id);
  const isEnabled = useMember() !== null && alert.alertEnabled;
  const time = formatAlertTime(alert.alertLocalTime, beach.timeZone, useNow());
  return (
    <>
      <ListSection>
        <ListRow
          icon={isEnabled ? ENABLED_ICON : icons.bell}
          title="Morning alert"
          subtitle={isEnabled ? `On · ${time}` : 'Hear when a window fits your limits'}
          onPress={() => router.push(`/morning-alert/${beach.id}`)}
        />
      </ListSection>
      {isEnabled && <DeliveryNotice hasEnabledAlert />}
    </>
  );
}
