import type { NoticeSet } from '@/notices/types';
import { getWindowWarnings, type WindowWarning } from '@/notices/windowWarnings';

import type { FitWindow } from './windows';

export const THUNDER_WARNING: WindowWarning = { label: 'Thunderstorms forecast', tone: 'notice' };

/**
 * All that must accompany `window`: alerts, risks, thunderstorms, and a check of notices that did not
 * succeed. While `isCheckingNotices`, the check has not failed yet.
 */
export function listWindowWarnings(
  window: FitWindow,
  notices: NoticeSet | null | undefined,
  now: number,
  isCheckingNotices = false,
): WindowWarning[] {
  const { warnings, uncheckedWarning } = getWindowWarnings(notices, window, now);
  const thunderWarning = window.hours.some((hour) => hour.thunder) ? THUNDER_WARNING : null;
  const checkWarning =
    uncheckedWarning && isCheckingNotices
      ? { ...uncheckedWarning, label: 'Checking official notices…' }
      : uncheckedWarning;
  return [...warnings, thunderWarning, checkWarning].filter((warning) => warning !== null);
}

/** The warnings that are in every one of `warningLists`. */
export function findSharedWarnings([firstList = [], ...otherLists]: WindowWarning[][]): WindowWarning[] {
  return firstList.filter((warning) => otherLists.every((list) => includesWarning(list, warning.label)));
}

export function includesWarning(warnings: readonly WindowWarning[], label: string): boolean {
  return warnings.some((warning) => warning.label === label);
}

export function getHighestTone(warnings: readonly WindowWarning[]): WindowWarning['tone'] {
  return warnings.some(({ tone }) => tone === 'severe') ? 'severe' : 'notice';
}
