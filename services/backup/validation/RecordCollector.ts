import { strFromU8 } from 'fflate';

import type { CollectionTypes, Records } from '../../records/records';
import type { StoredItem } from '../../storage/pagination';
import { assembleRecords } from '../../storage/storageFormat';
import { DamagedFileError } from '../errors';
import { isObject } from './checks';
import { INVALID_FIELD_FINDERS } from './recordShapes';
import { assertValidReferences } from './references';

const UNREADABLE_RECORDS_PROBLEM = 'its records cannot be read';

const RECORD_LABELS: Record<keyof CollectionTypes, string> = {
  groups: 'a group',
  projects: 'a project',
  dropTypes: 'a drop type',
  templates: 'a template',
  drops: 'a drop',
  idfs: 'an IDF',
  mediaItems: 'a photo or plan',
  tombstones: 'a deleted item',
};

function isCollectionName(value: unknown): value is keyof CollectionTypes {
  return typeof value === 'string' && Object.keys(RECORD_LABELS).includes(value);
}

export function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new DamagedFileError(UNREADABLE_RECORDS_PROBLEM, error);
  }
}

/** Validates the pages of an archive or a snapshot one at a time, and joins them into `Records`. */
export class RecordCollector {
  private readonly itemsByPath = new Map<string, StoredItem[]>();

  addPage(bytes: Uint8Array): void {
    const page = parseJson(bytes);
    if (!isObject(page) || !isCollectionName(page.collection) || !Array.isArray(page.records)) {
      throw new DamagedFileError(UNREADABLE_RECORDS_PROBLEM);
    }
    const { collection } = page;
    for (const record of page.records) {
      if (!isObject(record)) throw new DamagedFileError(UNREADABLE_RECORDS_PROBLEM);
      const invalidField = INVALID_FIELD_FINDERS[collection](record);
      if (invalidField) {
        throw new DamagedFileError(
          `${RECORD_LABELS[collection]} has an invalid value for “${invalidField}”`,
        );
      }
      const item = record as { id: string; projectId?: string };
      const path = item.projectId ? `${collection}/${item.projectId}` : collection;
      const items = this.itemsByPath.get(path);
      if (items) items.push(item);
      else this.itemsByPath.set(path, [item]);
    }
  }

  buildRecords(): Records {
    const records = assembleRecords(this.itemsByPath);
    assertValidReferences(records);
    return records;
  }
}
