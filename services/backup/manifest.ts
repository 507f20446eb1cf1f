import type { Timestamp } from '../models/entities';
import { getProjectContents, type Records } from '../records/records';

export const FORMAT_NAME = 'cable-pull-tracker';
export const ARCHIVE_FORMAT_VERSION = 1;

/** The header of an archive or a snapshot; docs/archive-format.md describes each field. */
export interface Manifest {
  format: typeof FORMAT_NAME;
  formatVersion: number;
  createdAt: Timestamp;
  includesMedia: boolean;
  pageCount: number;
  projectCount: number;
  dropCount: number;
}

export function buildManifest(
  records: Records,
  values: Pick<Manifest, 'createdAt' | 'includesMedia' | 'pageCount'>,
): Manifest {
  return {
    format: FORMAT_NAME,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    ...values,
    projectCount: records.projects.length,
    dropCount: records.projects.reduce(
      (sum, project) => sum + getProjectContents(records, project.id).drops.length,
      0,
    ),
  };
}
