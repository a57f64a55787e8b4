import type { CollectionName } from '@domain/records';

/** The key of a device-only value of type `Value`, such as a draft or the sync cursor. */
export type ValueKey<Value> = string & { readonly valueType?: Value };

/** The database for data that belongs to no notebook, such as settings. */
export const DEVICE_DATABASE_NAME = 'device';

export const FORMAT_VERSION_KEY = 'formatVersion';
export const VALUE_KEY_PREFIX = 'values/';
/** Precedes the original key of an unreadable value that a guest merge brought along. */
export const UNREADABLE_KEY_PREFIX = 'unreadable/';

export function getNotebookDatabaseName(ownerId: string | null): string {
  return ownerId === null ? 'guest' : `account-${ownerId}`;
}

export function getRowKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}
