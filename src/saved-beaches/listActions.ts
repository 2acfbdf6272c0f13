import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

import { findBeach } from '@/catalog/beaches';
import { moveSavedBeach, removeSavedBeach } from '@/preferences/actions';
import { getSavedBeachIds } from '@/preferences/store';
import { playImpactHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

/** A saved id can come from a newer catalog on another device. */
export function getSavedBeachName(beachId: string): string {
  return findBeach(beachId)?.name ?? 'Unlisted beach';
}

export function removeWithUndo(beachId: string): void {
  const restoreBeach = removeSavedBeach(beachId);
  playImpactHaptic();
  showToast(`Removed ${getSavedBeachName(beachId)}.`, { label: 'Undo', onPress: restoreBeach });
}

function moveByOffset(beachId: string, offset: -1 | 1): void {
  const beachIds = getSavedBeachIds();
  const targetIndex = beachIds.indexOf(beachId) + offset;
  if (targetIndex < 0 || targetIndex >= beachIds.length) {
    AccessibilityInfo.announceForAccessibility(offset < 0 ? 'Already first' : 'Already last');
    return;
  }
  const otherIds = beachIds.filter((id) => id !== beachId);
  moveSavedBeach(beachId, otherIds[targetIndex - 1] ?? null);
  AccessibilityInfo.announceForAccessibility(`Moved to position ${targetIndex + 1} of ${beachIds.length}`);
}

const ROW_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'remove', label: 'Remove' },
];

/** The screen-reader equivalents of dragging and swiping a row. */
export function createRowActionProps(beachId: string): AccessibilityProps {
  return {
    accessibilityActions: ROW_ACTIONS,
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'moveUp') moveByOffset(beachId, -1);
      if (actionName === 'moveDown') moveByOffset(beachId, 1);
      if (actionName === 'remove') removeWithUndo(beachId);
    },
  };
}
