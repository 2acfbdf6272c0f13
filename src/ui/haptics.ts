import * as Haptics from 'expo-haptics';

/** A tick for a changed selection or a scrubbed step. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** A tap for a completed action, such as saving a beach. */
export function playImpactHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
