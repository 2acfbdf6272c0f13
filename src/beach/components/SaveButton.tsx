import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { removeSavedBeach, saveBeach } from '@/preferences/actions';
import { MAX_SAVED_BEACH_COUNT } from '@/preferences/model';
import { useUserData } from '@/preferences/store';
import { playImpactHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { icons, type IconSymbol } from '@/ui/icons';
import { showToast } from '@/ui/toast';

const SAVED_ICON: IconSymbol = { ios: 'bookmark.fill', android: 'bookmark_check' };

export function SaveButton({ beach }: { beach: Beach }): ReactNode {
  const isSaved = useUserData().savedBeaches.some(({ beachId }) => beachId === beach.id);

  function toggleSaved(): void {
    playImpactHaptic();
    if (isSaved) {
      showToast(`Removed ${beach.name}.`, { label: 'Undo', onPress: removeSavedBeach(beach.id) });
    } else if (!saveBeach(beach.id)) {
      showToast(`You can save up to ${MAX_SAVED_BEACH_COUNT} beaches. Remove one to add this one.`);
    }
  }

  return (
    <IconButton
      isInHeader
      icon={isSaved ? SAVED_ICON : icons.bookmark}
      label={isSaved ? 'Remove from saved' : 'Save beach'}
      color={isSaved ? 'accent' : 'text'}
      onPress={toggleSaved}
    />
  );
}
