import { proxy, useSnapshot } from 'valtio';

import type { Limits } from '@/preferences/model';
import { useUserData } from '@/preferences/store';

/** The value under the user's finger. It stays out of the user data, which is stored and synced on each change. */
const draftState = proxy<{ isDragging: boolean; limits: Partial<Limits> }>({ isDragging: false, limits: {} });

export function setLimitDraft(limits: Partial<Limits>): void {
  Object.assign(draftState, { isDragging: true, limits });
}

export function clearLimitDraft(): void {
  Object.assign(draftState, { isDragging: false, limits: {} });
}

export function useIsDraggingLimit(): boolean {
  return useSnapshot(draftState).isDragging;
}

/** The user's limits, including the value of a slider that is being dragged. */
export function useLiveLimits(): Limits {
  return { ...useUserData().limits, ...useSnapshot(draftState).limits };
}
