import type { Schemas } from '@/api/types';
import type { Preferences, Section } from '@/preferences/model';

export type ServerDocuments = {
  savedBeaches: Schemas['SavedBeachesDocument'];
  limits: Schemas['LimitsDocument'];
  units: Schemas['SettingsDocument'];
};

type DocumentFormat<Name extends Section> = {
  /** The document's name in its route and in events. */
  name: Schemas['DocumentChanged']['document'];
  decode: (document: ServerDocuments[Name]) => Preferences[Name];
  encode: (preferences: Preferences) => ServerDocuments[Name]['value'];
};

/** The server keeps each section of the preferences as one document with its own revision. */
export const DOCUMENT_FORMATS: { [Name in Section]: DocumentFormat<Name> } = {
  savedBeaches: {
    name: 'saved-beaches',
    decode: ({ value }) =>
      value.map(({ beachId, alertEnabled, alertLocalTime }) => ({ beachId, alertEnabled, alertLocalTime })),
    encode: ({ savedBeaches }) => savedBeaches.map((beach, order) => ({ ...beach, order })),
  },
  limits: { name: 'limits', decode: ({ value }) => value, encode: ({ limits }) => limits },
  units: { name: 'settings', decode: ({ value }) => value, encode: ({ units }) => units },
};

export const SECTIONS = Object.keys(DOCUMENT_FORMATS) as Section[];
