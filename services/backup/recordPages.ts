import {
  getProjectContents,
  GLOBAL_COLLECTIONS,
  PROJECT_COLLECTIONS,
  type CollectionTypes,
  type Records,
} from '../records/records';

/** Small enough to compress, parse or validate between two frames of a progress bar. */
const RECORDS_PER_PAGE = 500;

/** The unit in which archives and snapshots hold records. */
export interface RecordPage {
  collection: keyof CollectionTypes;
  records: readonly unknown[];
}

export function splitIntoPages(records: Records): RecordPage[] {
  const pages: RecordPage[] = [];
  const addPages = (collection: keyof CollectionTypes, items: readonly unknown[]) => {
    for (let offset = 0; offset < items.length; offset += RECORDS_PER_PAGE) {
      pages.push({ collection, records: items.slice(offset, offset + RECORDS_PER_PAGE) });
    }
  };
  for (const name of GLOBAL_COLLECTIONS) addPages(name, records[name]);
  for (const project of records.projects) {
    const contents = getProjectContents(records, project.id);
    for (const name of PROJECT_COLLECTIONS) addPages(name, contents[name]);
  }
  return pages;
}
