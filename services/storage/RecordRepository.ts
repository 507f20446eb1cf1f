import type { KeyValueStorage } from '../device/types';
import { EMPTY_RECORDS, type Records } from '../records/records';
import { paginate, type Page, type StoredItem } from './pagination';
import {
  assembleRecords,
  flattenRecords,
  FORMAT_VERSION,
  getKeyRevision,
  getManifestKey,
  getPageKey,
  isManifestKey,
  isRecordKey,
  listManifestKeys,
  type Manifest,
} from './storageFormat';
import { assertValueSize, serializePages } from './valueSize';

export class NewerFormatError extends Error {}

interface StoredCollection {
  items: readonly StoredItem[];
  pages: readonly Required<Page>[];
  pageKeys: string[];
}

function describeCollection(
  items: readonly StoredItem[],
  pages: Required<Page>[],
): StoredCollection {
  return { items, pages, pageKeys: pages.map((page) => page.key) };
}

/**
 * Stores `Records` as immutable pages and a manifest; docs/storage-format.md gives the protocol.
 * The caller runs one method at a time.
 */
export class RecordRepository {
  private revision = 0;
  private manifestKey: string | null = null;
  private collections = new Map<string, StoredCollection>();
  /** Every record key that may exist in storage and that the current manifest does not need. */
  private unreferencedKeys = new Set<string>();
  private isLoaded = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /**
   * Resolves to null when storage has no record key. Rejects when the stored records are
   * unreadable or newer, and then refuses every save. It writes and removes nothing.
   */
  async loadRecords(): Promise<Records | null> {
    const recordKeys = await this.listRecordKeys();
    if (recordKeys.length === 0) {
      this.isLoaded = true;
      return null;
    }
    const [manifestKey] = listManifestKeys(recordKeys);
    if (!manifestKey) throw new Error(`Storage has ${recordKeys.length} pages and no manifest`);
    const manifest = (await this.readJson(manifestKey)) as Manifest;
    if (manifest.formatVersion > FORMAT_VERSION) {
      throw new NewerFormatError(
        `formatVersion ${manifest.formatVersion} exceeds ${FORMAT_VERSION}`,
      );
    }
    if (manifest.formatVersion !== FORMAT_VERSION) {
      throw new Error(`${manifestKey} has the invalid formatVersion ${manifest.formatVersion}`);
    }

    const itemsByPath = new Map<string, readonly StoredItem[]>();
    for (const [path, pageKeys] of Object.entries(manifest.collections)) {
      const pages = await Promise.all(pageKeys.map((key) => this.readPage(key)));
      const items = ([] as StoredItem[]).concat(...pages.map((page) => page.items));
      this.collections.set(path, describeCollection(items, pages));
      itemsByPath.set(path, items);
      for (const key of pageKeys) this.unreferencedKeys.delete(key);
    }
    this.manifestKey = manifestKey;
    this.unreferencedKeys.delete(manifestKey);
    this.isLoaded = true;
    return assembleRecords(itemsByPath);
  }

  /** Commits `records` whole or not at all. Only pages that differ by identity are written. */
  async saveRecords(records: Records): Promise<void> {
    if (!this.isLoaded) throw new Error('saveRecords requires a successful loadRecords');
    // Without an earlier manifest, an interrupted first commit would look like damaged storage.
    if (this.manifestKey === null && records !== EMPTY_RECORDS)
      await this.saveRecords(EMPTY_RECORDS);
    await this.commit(records);
  }

  /** Commits `records` over storage that failed to load. The caller sets the old data aside. */
  async replaceUnreadableRecords(records: Records): Promise<void> {
    if (this.manifestKey) throw new Error(`Cannot replace the loaded ${this.manifestKey}`);
    await this.listRecordKeys();
    this.collections = new Map();
    await this.commit(records);
    this.isLoaded = true;
  }

  /** Also continues the revision sequence, and treats each key as unreferenced until it is read. */
  private async listRecordKeys(): Promise<string[]> {
    const recordKeys = (await this.storage.getAllKeys()).filter(isRecordKey);
    for (const key of recordKeys) this.revision = Math.max(this.revision, getKeyRevision(key));
    this.unreferencedKeys = new Set(recordKeys);
    return recordKeys;
  }

  private async commit(records: Records): Promise<void> {
    const revision = ++this.revision;
    const writtenKeys: string[] = [];
    const collections = new Map<string, StoredCollection>();
    const manifest: Manifest = { formatVersion: FORMAT_VERSION, collections: {} };
    try {
      for (const [path, items] of flattenRecords(records)) {
        let collection = this.collections.get(path);
        if (collection?.items !== items) {
          const pages: Required<Page>[] = [];
          for (const page of paginate(items, collection?.pages ?? [])) {
            if (page.key) pages.push({ key: page.key, items: page.items });
            else pages.push(...(await this.writePages(page.items, revision, writtenKeys)));
          }
          collection = describeCollection(items, pages);
        }
        collections.set(path, collection);
        manifest.collections[path] = collection.pageKeys;
      }
      const manifestValue = JSON.stringify(manifest);
      assertValueSize(manifestValue, 'The manifest');
      await this.writeValue(getManifestKey(revision), manifestValue, writtenKeys);
    } catch (error) {
      // Storage that failed to load keeps its old keys until a commit replaces them.
      await this.removeKeys(this.isLoaded ? this.markUnreferenced(writtenKeys) : writtenKeys);
      throw error;
    }
    const replacedKeys = this.listReplacedKeys(collections);
    this.collections = collections;
    this.manifestKey = getManifestKey(revision);
    await this.removeKeys(this.markUnreferenced(replacedKeys));
  }

  private listReplacedKeys(nextCollections: Map<string, StoredCollection>): string[] {
    const replacedKeys = this.manifestKey ? [this.manifestKey] : [];
    this.collections.forEach((collection, path) => {
      const nextCollection = nextCollections.get(path);
      if (nextCollection === collection) return;
      const retainedKeys = new Set(nextCollection?.pageKeys);
      replacedKeys.push(...collection.pageKeys.filter((key) => !retainedKeys.has(key)));
    });
    return replacedKeys;
  }

  /** Adds `keys` to the unreferenced keys, and returns all of those. */
  private markUnreferenced(keys: readonly string[]): string[] {
    for (const key of keys) this.unreferencedKeys.add(key);
    return [...this.unreferencedKeys];
  }

  /** Removes manifests first, newest first, so that no remaining manifest lacks a page. */
  private async removeKeys(keys: readonly string[]): Promise<void> {
    try {
      for (const key of [...listManifestKeys(keys), ...keys.filter((key) => !isManifestKey(key))]) {
        await this.storage.removeItem(key);
        this.unreferencedKeys.delete(key);
      }
    } catch {
      // The result of the commit stands. The next commit removes the remaining keys.
    }
  }

  private async readPage(key: string): Promise<Required<Page>> {
    const items = await this.readJson(key);
    if (!Array.isArray(items)) throw new Error(`Page ${key} is not an array`);
    return { key, items };
  }

  private async readJson(key: string): Promise<unknown> {
    const value = await this.storage.getItem(key);
    if (value === null) throw new Error(`Storage has no value for ${key}`);
    return JSON.parse(value);
  }

  /** Writes `items` as one page, or as several when they exceed the size of one value. */
  private async writePages(items: readonly StoredItem[], revision: number, writtenKeys: string[]) {
    const pages: Required<Page>[] = [];
    for (const page of serializePages(items)) {
      const key = getPageKey(writtenKeys.length, revision);
      await this.writeValue(key, page.value, writtenKeys);
      pages.push({ key, items: page.items });
    }
    return pages;
  }

  /** Appends `key` to `writtenKeys` first, because iOS can keep the value of a rejected write. */
  private async writeValue(key: string, value: string, writtenKeys: string[]): Promise<void> {
    writtenKeys.push(key);
    await this.storage.setItem(key, value);
  }
}
