import beachRows from './beachRows.json';

export type Beach = {
  id: string;
  name: string;
  town: string;
  /** Postal code of the state or territory. */
  state: string;
  lat: number;
  lon: number;
  kind: 'ocean' | 'great_lake';
  timeZone: string;
  /** Compass bearing that points seaward. */
  shoreNormalDeg: number;
};

export type CatalogBeach = Beach & {
  /** How well known the beach is, from 0 to 9. */
  prominence: number;
  aliases: string[];
  /** The postal city, regions, lake and streets that the beach is also found by. */
  areas: string[];
};

// tools/catalog/output.py writes the rows.
const FIELD_SEPARATOR = '|';
const LIST_SEPARATOR = ';';

// A row stays a string until it is needed, so importing the catalog allocates one array.
const parsedRows: (CatalogBeach | undefined)[] = new Array(beachRows.length);
let allBeaches: CatalogBeach[] | undefined;

function parseList(field: string): string[] {
  return field ? field.split(LIST_SEPARATOR) : [];
}

function parseRow(row: string): CatalogBeach {
  const fields = row.split(FIELD_SEPARATOR);
  const readField = (index: number): string => fields[index] ?? '';
  return {
    id: readField(0),
    name: readField(1),
    town: readField(2),
    state: readField(3),
    lat: Number(readField(4)),
    lon: Number(readField(5)),
    kind: readField(6) === 'great_lake' ? 'great_lake' : 'ocean',
    timeZone: readField(7),
    shoreNormalDeg: Number(readField(8)),
    prominence: Number(readField(9)),
    aliases: parseList(readField(10)),
    areas: parseList(readField(11)),
  };
}

function getRowBeach(row: string, index: number): CatalogBeach {
  const beach = parsedRows[index] ?? parseRow(row);
  parsedRows[index] = beach;
  return beach;
}

/** Binary search of the rows, which are sorted by id. The same `id` always gives the same object. */
export function findBeach(id: string): Beach | undefined {
  let low = 0;
  let high = beachRows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const row = beachRows[middle] ?? '';
    const rowId = row.slice(0, row.indexOf(FIELD_SEPARATOR));
    if (rowId === id) return getRowBeach(row, middle);
    if (rowId < id) low = middle + 1;
    else high = middle;
  }
  return undefined;
}

export function getAllBeaches(): readonly CatalogBeach[] {
  allBeaches ??= beachRows.map(getRowBeach);
  return allBeaches;
}

export function formatBeachLocation(beach: Pick<Beach, 'town' | 'state'>): string {
  return `${beach.town}, ${beach.state}`;
}
