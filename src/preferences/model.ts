import * as v from 'valibot';

import { LENGTH_UNITS, TEMPERATURE_UNITS } from '@/units/measurements';

export const MAX_SAVED_BEACH_COUNT = 100;
export const DEFAULT_ALERT_TIME = '06:00';

export const alertSchema = v.object({ alertEnabled: v.boolean(), alertLocalTime: v.string() });

const savedBeachSchema = v.object({ beachId: v.string(), ...alertSchema.entries });

export const limitsSchema = v.object({
  maxWaveFt: v.number(),
  maxWindMph: v.number(),
  maxGustMph: v.number(),
  avoidOnshore: v.boolean(),
  avoidOffshore: v.boolean(),
});

export const unitsSchema = v.object({
  temperatureUnit: v.picklist(TEMPERATURE_UNITS),
  lengthUnit: v.picklist(LENGTH_UNITS),
});

/** What an account syncs. `savedBeaches` is in display order. */
export const preferencesSchema = v.object({
  savedBeaches: v.array(savedBeachSchema),
  limits: limitsSchema,
  units: unitsSchema,
});

export type SavedBeach = v.InferOutput<typeof savedBeachSchema>;
export type Limits = v.InferOutput<typeof limitsSchema>;
export type Preferences = v.InferOutput<typeof preferencesSchema>;

/** The parts of the preferences, each of which syncs on its own. */
export type Section = keyof Preferences;

export function createSavedBeach(beachId: string): SavedBeach {
  return { beachId, alertEnabled: false, alertLocalTime: DEFAULT_ALERT_TIME };
}

export function createDefaultPreferences(): Preferences {
  return {
    savedBeaches: [],
    limits: { maxWaveFt: 3, maxWindMph: 12, maxGustMph: 18, avoidOnshore: false, avoidOffshore: false },
    units: { temperatureUnit: 'fahrenheit', lengthUnit: 'feet' },
  };
}
