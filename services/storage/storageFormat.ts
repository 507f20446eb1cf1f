import {
  EMPTY_CONTENTS,
  EMPTY_RECORDS,
  GLOBAL_COLLECTIONS,
  PROJECT_COLLECTIONS,
  type ProjectContents,
  type Records,
} from '../records/records';
import type { StoredItem } from './pagination';

export const FORMAT_VERSION = 1;

const RECORD_KEY_PREFIX = 'records/';
const MANIFEST_KEY_PREFIX = `${RECORD_KEY_PREFIX}manifest@`;

export interface Manifest {
  formatVersion: number;
  /** The page keys, in order, by collection path: `projects` or `drops/<projectId>`. */
  collections: Record<string, string[]>;
}

export function isRecordKey(key: string): boolean {
  return key.startsWith(RECORD_KEY_PREFIX);
}

export function getManifestKey(revision: number): string {
  return `${MANIFEST_KEY_PREFIX}${revision}`;
}

export function getPageKey(pageIndex: number, revision: number): string {
  return `${RECORD_KEY_PREFIX}${pageIndex}@${revision}`;
}

export function getKeyRevision(key: string): number {
  return Number(key.slice(key.lastIndexOf('@') + 1)) || 0;
}

export function isManifestKey(key: string): boolean {
  return key.startsWith(MANIFEST_KEY_PREFIX);
}

/** Returns the manifest keys among `keys`, newest first. */
export function listManifestKeys(keys: readonly string[]): string[] {
  return keys
    .filter(isManifestKey)
    .sort((left, right) => getKeyRevision(right) - getKeyRevision(left));
}

/** Returns each non-empty collection of `records` by its path. */
export function flattenRecords(records: Records): Map<string, readonly StoredItem[]> {
  const collections = new Map<string, readonly StoredItem[]>();
  const addCollection = (path: string, items: readonly StoredItem[]) => {
    if (items.length > 0) collections.set(path, items);
  };
  for (const name of GLOBAL_COLLECTIONS) addCollection(name, records[name]);
  for (const [projectId, contents] of Object.entries(records.contents)) {
    for (const name of PROJECT_COLLECTIONS) addCollection(`${name}/${projectId}`, contents[name]);
  }
  return collections;
}

/** The inverse of `flattenRecords`. It trusts the items: they were validated when they entered. */
export function assembleRecords(collections: Map<string, readonly StoredItem[]>): Records {
  const contents: Record<string, ProjectContents> = {};
  let records: Records = { ...EMPTY_RECORDS, contents };
  collections.forEach((items, path) => {
    const [name = path, projectId] = path.split('/');
    if (projectId)
      contents[projectId] = { ...(contents[projectId] ?? EMPTY_CONTENTS), [name]: items };
    else records = { ...records, [name]: items };
  });
  return records;
}
