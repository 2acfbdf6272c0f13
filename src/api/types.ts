import type { components } from './schema';

/** The server's request and response models by name, generated from server/openapi.json. */
export type Schemas = components['schemas'];
