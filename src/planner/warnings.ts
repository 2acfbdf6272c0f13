import type { NoticeSet } from '@/notices/types';
import { getWindowWarnings, type WindowWarning } from '@/notices/windowWarnings';

import type { FitWindow } from './windows';

export const THUNDER_WARNING: WindowWarning = { label: 'Thunderstorms forecast', tone: 'notice' };

/** All that must accompany `window`: alerts, risks, thunderstorms, and a check of notices that did not succeed. */
export function listWindowWarnings(
  window: FitWindow,
  notices: NoticeSet | null | undefined,
  now: number,
): WindowWarning[] {
  const { warnings, uncheckedWarning } = getWindowWarnings(notices, window, now);
  const thunderWarning = window.hours.some((hour) => hour.thunder) ? THUNDER_WARNING : null;
  return [...warnings, thunderWarning, uncheckedWarning].filter((warning) => warning !== null);
}
