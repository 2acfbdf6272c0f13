import { proxy, useSnapshot } from 'valtio';

import { useMember } from '@/account/store';
import { useUnits } from '@/preferences/store';
import type { Units } from '@/units/measurements';

/** `lengthUnit` is the unit in which `visibilityText` was typed. */
type Draft = { visibilityText: string; noteText: string; lengthUnit: Units['lengthUnit'] };

/** Keyed by member and beach. Drafts stay in memory, so they outlive the sheet and an expired session. */
export const draftState = proxy<{ draftsByKey: Record<string, Draft> }>({ draftsByKey: {} });

function setDraft(key: string, draft: Draft): void {
  draftState.draftsByKey[key] = draft;
}

function deleteDraft(key: string): void {
  delete draftState.draftsByKey[key];
}

type DraftControls = { draft: Draft; updateDraft: (fields: Partial<Draft>) => void; clearDraft: () => void };

/** The signed-in member's unposted report for a beach. */
export function useDraft(beachId: string): DraftControls {
  const key = `${useMember()?.id}/${beachId}`;
  const { lengthUnit } = useUnits();
  // A batched update would move the caret of a controlled input.
  const storedDraft = useSnapshot(draftState, { sync: true }).draftsByKey[key];
  const draft = storedDraft?.visibilityText
    ? storedDraft
    : { visibilityText: '', noteText: storedDraft?.noteText ?? '', lengthUnit };
  return {
    draft,
    updateDraft: (fields) => setDraft(key, { ...draft, ...fields }),
    clearDraft: () => deleteDraft(key),
  };
}
