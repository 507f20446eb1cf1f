import type { Timestamp } from '../models/entities';
import { UserError } from '../models/errors';
import { APP_NAME } from '../models/labels';
import type { Records } from '../records/records';
import { DamagedFileError, ForeignFileError } from './errors';
import { countContents } from './summary';
import {
  isId,
  isObject,
  isTimestamp,
  matchArray,
  matchInteger,
  matchOneOf,
  matchShape,
} from './validation/checks';

const FORMAT_NAME = 'cable-pull-tracker';
const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';

/** The header of an archive or a snapshot; docs/archive-format.md describes each field. */
export interface Manifest {
  format: typeof FORMAT_NAME;
  formatVersion: number;
  createdAt: Timestamp;
  pageCount: number;
  projectCount: number;
  dropCount: number;
  omittedMediaIds: string[];
}

const isManifest = matchShape<Manifest>({
  format: matchOneOf([FORMAT_NAME]),
  formatVersion: matchOneOf([FORMAT_VERSION]),
  createdAt: isTimestamp,
  pageCount: matchInteger(0),
  projectCount: matchInteger(0),
  dropCount: matchInteger(0),
  omittedMediaIds: matchArray(isId),
});

export function getPagePath(pageIndex: number): string {
  return `records/${pageIndex + 1}.json`;
}

export function buildManifest(
  records: Records,
  values: Pick<Manifest, 'createdAt' | 'pageCount' | 'omittedMediaIds'>,
): Manifest {
  const { projectCount, dropCount } = countContents(records);
  return { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, projectCount, dropCount, ...values };
}

export function validateManifest(value: unknown): Manifest {
  if (!isObject(value) || value.format !== FORMAT_NAME) throw new ForeignFileError();
  if (typeof value.formatVersion === 'number' && value.formatVersion > FORMAT_VERSION) {
    throw new UserError(
      `This file was made by a newer version of ${APP_NAME}. Update the app, then open it again.`,
    );
  }
  if (!isManifest(value)) throw new DamagedFileError('its description cannot be read');
  return value as unknown as Manifest;
}

export function assertManifestCounts(manifest: Manifest, records: Records): void {
  const { projectCount, dropCount } = countContents(records);
  if (projectCount !== manifest.projectCount || dropCount !== manifest.dropCount) {
    throw new DamagedFileError('some of its records are missing');
  }
}
