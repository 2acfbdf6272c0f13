import { createSavedBeach, type SavedBeach } from '@/preferences/model';
import { useUserData } from '@/preferences/store';

/** A beach's alert settings. A beach that is not saved has the defaults. */
export function useAlert(beachId: string): { alert: SavedBeach; isSaved: boolean } {
  const savedBeach = useUserData().savedBeaches.find((beach) => beach.beachId === beachId);
  return { alert: savedBeach ?? createSavedBeach(beachId), isSaved: savedBeach !== undefined };
}
