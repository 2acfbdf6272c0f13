import { createURL } from 'expo-linking';

import { type Beach, formatBeachLocation } from '@/catalog/beaches';
import { useServices } from '@/platform/services';
import { showToast } from '@/ui/toast';

/**
 * Returns a function that opens the share sheet with the beach's name, the given lines, the non-safety
 * note and a link to the beach, or to one of its screens.
 */
export function useShareBeach(beach: Beach): (lines: string[], screen?: 'plan' | 'week') => void {
  const { dialogs } = useServices();
  return (lines, screen) => {
    const text = [
      `${beach.name}, ${formatBeachLocation(beach)}`,
      ...lines,
      'Not a safety rating. Check lifeguards, flags and official notices.',
      createURL(screen ? `beaches/${beach.id}/${screen}` : `beaches/${beach.id}`),
    ].join('\n');
    dialogs.shareText(text).catch(() => showToast('Couldn’t open sharing.'));
  };
}
