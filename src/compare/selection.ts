import { type Beach, findBeach } from '@/catalog/beaches';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/** The first four distinct catalog beaches in a comma-separated `beachIds` route parameter. */
export function parseComparedBeaches(beachIds: string | string[] = ''): Beach[] {
  const distinctIds = new Set([beachIds].flat().flatMap((list) => list.split(',')));
  return [...distinctIds].flatMap((beachId) => findBeach(beachId) ?? []).slice(0, MAX_COMPARED_COUNT);
}
