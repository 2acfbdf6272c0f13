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
  /** Other names of the beach and of its surroundings. */
  aliases: string[];
};

const FIELD_SEPARATOR = '|';
const ALIAS_SEPARATOR = ';';

// Each row stays a string until it is needed, so importing the catalog allocates one array.
const parsedRows = new Map<string, CatalogBeach>();
const lookupResults = new Map<string, Beach | undefined>();
let allBeaches: CatalogBeach[] | undefined;

function parseRow(row: string): CatalogBeach {
  const [id = '', name = '', town = '', state = '', lat, lon, kind, timeZone = '', normal, prominence, aliases] =
    row.split(FIELD_SEPARATOR);
  return {
    id,
    name,
    town,
    state,
    lat: Number(lat),
    lon: Number(lon),
    kind: kind === 'great_lake' ? 'great_lake' : 'ocean',
    timeZone,
    shoreNormalDeg: Number(normal),
    prominence: Number(prominence),
    aliases: aliases ? aliases.split(ALIAS_SEPARATOR) : [],
  };
}

function getBeachOfRow(row: string): CatalogBeach {
  const beach = parsedRows.get(row) ?? parseRow(row);
  parsedRows.set(row, beach);
  return beach;
}

/** Returns the same object for the same `id` on every call. */
export function findBeach(id: string): Beach | undefined {
  if (!lookupResults.has(id)) {
    const prefix = id + FIELD_SEPARATOR;
    const row = beachRows.find((candidate) => candidate.startsWith(prefix));
    const beach = row === undefined ? undefined : getBeachOfRow(row);
    lookupResults.set(id, beach?.id === id ? beach : undefined);
  }
  return lookupResults.get(id);
}

export function getAllBeaches(): readonly CatalogBeach[] {
  allBeaches ??= beachRows.map(getBeachOfRow);
  return allBeaches;
}

export function formatBeachLocation(beach: Pick<Beach, 'town' | 'state'>): string {
  return `${beach.town}, ${beach.state}`;
}
