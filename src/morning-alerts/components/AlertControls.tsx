import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/connection';
import type { Beach } from '@/catalog/beaches';
import { useAlert } from '@/morning-alerts/hooks/useAlert';
import { useAlertSwitch } from '@/morning-alerts/hooks/useAlertSwitch';
import { useAreAlertsUnavailable } from '@/morning-alerts/hooks/useAreAlertsUnavailable';
import { ALERT_HOUR_COUNT } from '@/morning-alerts/preview';
import { updateAlert } from '@/preferences/actions';
import { useUnsentChangeCount } from '@/preferences/store';
import { icons } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Toggle } from '@/ui/Toggle';

import { AlertTimeSlider } from './AlertTimeSlider';

const FOOTER = `One notification, if two hours in a row fit your limits in the next ${ALERT_HOUR_COUNT} hours.`;

export function AlertControls({ beach }: { beach: Beach }): ReactNode {
  const { alert, isSaved } = useAlert(beach.id);
  const switchAlert = useAlertSwitch();
  const areAlertsUnavailable = useAreAlertsUnavailable();
  const isOffline = useIsOffline();
  const hasUnsentChanges = useUnsentChangeCount() > 0;
  const offlineNote = isOffline && hasUnsentChanges ? 'Takes effect once you’re online' : undefined;
  return (
    <ListSection footer={FOOTER}>
      <ListRow
        icon={icons.bell}
        title="Alert me"
        subtitle={isSaved ? offlineNote : 'Also saves this beach'}
        accessory={
          <Toggle
            label="Alert me"
            value={alert.alertEnabled}
            disabled={areAlertsUnavailable && !alert.alertEnabled}
            onChange={(alertEnabled) => switchAlert(beach.id, alertEnabled)}
          />
        }
      />
      {isSaved && (
        <AlertTimeSlider
          value={alert.alertLocalTime}
          timeZone={beach.timeZone}
          onChange={(alertLocalTime) => updateAlert(beach.id, { alertLocalTime })}
        />
      )}
    </ListSection>
  );
}
