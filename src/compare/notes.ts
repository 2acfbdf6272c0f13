export type Note<Item> = {
  key: string;
  item: Item;
  /** The beaches to which `item` applies, by name. Undefined if it applies to every entry. */
  subject: string | undefined;
};

/** Lists each distinct item once, so that what several columns share takes one line under them. */
export function groupNotes<Item>(
  entries: { name: string; items: Item[] }[],
  getKey: (item: Item) => string,
): Note<Item>[] {
  const itemsByKey = new Map(entries.flatMap(({ items }) => items).map((item) => [getKey(item), item]));
  return [...itemsByKey].map(([key, item]) => {
    const owners = entries.filter(({ items }) => items.some((each) => getKey(each) === key));
    const names = owners.map(({ name }) => name).join('; ');
    return { key, item, subject: owners.length === entries.length ? undefined : names };
  });
}
