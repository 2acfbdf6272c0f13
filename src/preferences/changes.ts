import * as v from 'valibot';

import {
  alertSchema,
  createDefaultPreferences,
  createSavedBeach,
  limitsSchema,
  type Preferences,
  type Section,
  unitsSchema,
} from './model';

/** One edit, stated as an intent, so that it can be replayed on a copy that another device has edited. */
export const changeSchema = v.variant('type', [
  v.object({ type: v.literal('saveBeach'), beachId: v.string() }),
  v.object({ type: v.literal('removeBeach'), beachId: v.string() }),
  v.object({ type: v.literal('moveBeach'), beachId: v.string(), previousBeachId: v.nullable(v.string()) }),
  v.object({ type: v.literal('updateAlert'), beachId: v.string(), fields: v.partial(alertSchema) }),
  v.object({ type: v.literal('updateLimits'), fields: v.partial(limitsSchema) }),
  v.object({ type: v.literal('updateUnits'), fields: v.partial(unitsSchema) }),
]);

export type Change = v.InferOutput<typeof changeSchema>;

export function getChangedSection(change: Change): Section {
  if (change.type === 'updateLimits') return 'limits';
  return change.type === 'updateUnits' ? 'units' : 'savedBeaches';
}

/** The entries of `fields` whose values differ from those in `current`. */
export function selectChangedFields<Fields extends object>(
  current: Fields,
  fields: Partial<Fields>,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([key, value]) => current[key as keyof Fields] !== value);
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function isEmptyChange(change: Change): boolean {
  return 'fields' in change && Object.keys(change.fields).length === 0;
}

function moveBeach(preferences: Preferences, beachId: string, previousBeachId: string | null): void {
  const movedBeaches = preferences.savedBeaches.filter((beach) => beach.beachId === beachId);
  const otherBeaches = preferences.savedBeaches.filter((beach) => beach.beachId !== beachId);
  const previousIndex = otherBeaches.findIndex((beach) => beach.beachId === previousBeachId);
  if (previousBeachId !== null && previousIndex === -1) return;
  preferences.savedBeaches = otherBeaches.toSpliced(previousIndex + 1, 0, ...movedBeaches);
}

/** Mutates `preferences`. Only `saveBeach` adds a beach; other changes that name an absent beach do nothing. */
export function applyChange(preferences: Preferences, change: Change): void {
  const { savedBeaches } = preferences;
  switch (change.type) {
    case 'saveBeach':
      if (savedBeaches.some(({ beachId }) => beachId === change.beachId)) break;
      savedBeaches.push(createSavedBeach(change.beachId));
      break;
    case 'removeBeach':
      preferences.savedBeaches = savedBeaches.filter(({ beachId }) => beachId !== change.beachId);
      break;
    case 'moveBeach':
      moveBeach(preferences, change.beachId, change.previousBeachId);
      break;
    case 'updateAlert': {
      const savedBeach = savedBeaches.find(({ beachId }) => beachId === change.beachId);
      if (savedBeach) Object.assign(savedBeach, change.fields);
      break;
    }
    case 'updateLimits':
      Object.assign(preferences.limits, change.fields);
      break;
    case 'updateUnits':
      Object.assign(preferences.units, change.fields);
      break;
  }
}

/** The changes that turn the defaults into `preferences`. They name no field that has its default value. */
export function listChangesFromDefaults(preferences: Preferences): Change[] {
  const defaults = createDefaultPreferences();
  const beachChanges = preferences.savedBeaches.flatMap(({ beachId, ...alert }): Change[] => [
    { type: 'saveBeach', beachId },
    { type: 'updateAlert', beachId, fields: selectChangedFields(createSavedBeach(beachId), alert) },
  ]);
  return [
    ...beachChanges,
    { type: 'updateLimits', fields: selectChangedFields(defaults.limits, preferences.limits) },
    { type: 'updateUnits', fields: selectChangedFields(defaults.units, preferences.units) },
  ];
}
