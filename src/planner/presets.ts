import { setCustomLimits, updateLimits } from '@/preferences/actions';
import type { Limits } from '@/preferences/model';
import { userDataState } from '@/preferences/store';

type Preset = { name: string; limits: Limits };

const ANY_DIRECTION = { avoidOnshore: false, avoidOffshore: false };

export const PRESETS: Preset[] = [
  { name: 'Swim', limits: { maxWaveFt: 3, maxWindMph: 12, maxGustMph: 18, ...ANY_DIRECTION } },
  { name: 'Snorkel', limits: { maxWaveFt: 2, maxWindMph: 8, maxGustMph: 14, ...ANY_DIRECTION } },
  {
    name: 'Paddle',
    limits: { maxWaveFt: 2, maxWindMph: 10, maxGustMph: 15, ...ANY_DIRECTION, avoidOffshore: true },
  },
];

export function findMatchingPreset(limits: Limits): Preset | undefined {
  return PRESETS.find((preset) =>
    Object.entries(preset.limits).every(([key, value]) => limits[key as keyof Limits] === value),
  );
}

/** Replaces the limits. Limits that match no preset are kept for `restoreCustomLimits`. */
export function applyPreset(preset: Preset): void {
  if (!findMatchingPreset(userDataState.limits)) setCustomLimits(userDataState.limits);
  updateLimits(preset.limits);
}

/** Does nothing while the limits are already custom, because they are newer than the kept ones. */
export function restoreCustomLimits(): void {
  const { limits, customLimits } = userDataState;
  if (customLimits && findMatchingPreset(limits)) updateLimits(customLimits);
}
