import type { components } from './schema';

/** The server's schemas by name, such as `Schemas['Spot']`. */
export type Schemas = components['schemas'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
