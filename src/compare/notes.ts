import type { WindowWarning } from '@/notices/windowWarnings';
import { findSharedWarnings, includesWarning } from '@/planner/warnings';
import { formatOrigin } from '@/readings/Provenance';
import { formatAge } from '@/time/durations';

import type { Origin } from './cell';
import { formatDistinctName } from './names';
import type { Column } from './rows';

/** What a row's values have in common at `now`: kind, source and age (`all`), the first two, or nothing. */
export function compareOrigins(origins: Origin[], now: number): 'all' | 'source' | 'nothing' {
  if (new Set(origins.map(formatOrigin)).size !== 1) return 'nothing';
  const ages = origins.map(({ observedAt }) => formatAge(Date.parse(observedAt), now));
  return new Set(ages).size === 1 ? 'all' : 'source';
}

/** A row's warnings: first those of all beaches, then each beach's own. A column is too narrow for them. */
export function listWarningNotes(columns: Column[]): { subject: string; warnings: WindowWarning[] }[] {
  const beaches = columns.map(({ beach }) => beach);
  const sharedWarnings = findSharedWarnings(columns.map(({ cell }) => cell?.warnings ?? []));
  const beachNotes = columns.map(({ beach, cell }) => ({
    subject: formatDistinctName(beach, beaches),
    warnings: (cell?.warnings ?? []).filter(({ label }) => !includesWarning(sharedWarnings, label)),
  }));
  const sharedNote = {
    subject: columns.length === 2 ? 'Both beaches' : 'All beaches',
    warnings: sharedWarnings,
  };
  return [sharedNote, ...beachNotes].filter(({ warnings }) => warnings.length > 0);
}
