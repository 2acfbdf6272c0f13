import type { Beach } from '@/catalog/beaches';

const MAX_FULL_NAME_LENGTH = 30;

/** A long name such as "Split Rock Lighthouse State Park / Gold Rock Point Beach" ends with its distinctive part. */
export function shortenName({ name }: Pick<Beach, 'name'>): string {
  return name.length > MAX_FULL_NAME_LENGTH ? name.replace(/^.* [-–/] /, '') : name;
}

/** The short name, with the town if another of `beaches` has the same one. */
export function formatDistinctName(beach: Beach, beaches: readonly Beach[]): string {
  const name = shortenName(beach);
  const isShared = beaches.some((other) => other !== beach && shortenName(other) === name);
  return isShared ? `${name} (${beach.town}, ${beach.state})` : name;
}
