import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useAlert } from '@/morning-alerts/hooks/useAlert';
import { useAlertSwitch } from '@/morning-alerts/hooks/useAlertSwitch';
import { useAreAlertsUnavailable } from '@/morning-alerts/hooks/useAreAlertsUnavailable';
import { ALERT_HOUR_COUNT } from '@/morning-alerts/preview';
import { updateAlert } from '@/preferences/actions';
import { icons } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Toggle } from '@/ui/Toggle';

import { AlertTimeSlider } from './AlertTimeSlider';

const FOOTER = `You get one notification if two or more hours in a row fit your limits within the next ${ALERT_HOUR_COUNT} hours.`;

export function AlertControls({ beach }: { beach: Beach }): ReactNode {
  const { alert, isSaved } = useAlert(beach.id);
  const switchAlert = useAlertSwitch();
  const areAlertsUnavailable = useAreAlertsUnavailable();
  return (
    <ListSection footer={FOOTER}>
      <ListRow
        icon={icons.bell}
        title="Alert me"
        subtitle={isSaved ? undefined : 'Also saves this beach'}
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
