import { saveBeach, updateAlert } from '@/preferences/actions';
import { MAX_SAVED_BEACH_COUNT } from '@/preferences/model';
import { showToast } from '@/ui/toast';

import { usePermissionRequest } from './useNotificationPermission';

/** Returns the function that switches an alert. Switching one on saves its beach and asks for permission. */
export function useAlertSwitch(): (beachId: string, alertEnabled: boolean) => void {
  const requestPermission = usePermissionRequest();
  return (beachId, alertEnabled) => {
    if (!saveBeach(beachId)) {
      showToast(
        `You can save up to ${MAX_SAVED_BEACH_COUNT} beaches. Remove one to get alerts for this one.`,
      );
      return;
    }
    updateAlert(beachId, { alertEnabled });
    if (alertEnabled) requestPermission();
  };
}
