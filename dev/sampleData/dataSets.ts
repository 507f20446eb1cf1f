import { EMPTY_RECORDS, type Records } from '../../services/records/records';
import { buildExtremeRecords } from './buildExtremeRecords';
import { buildLargeRecords } from './buildLargeRecords';
import { buildSampleRecords } from './buildSampleRecords';

/** The record builders, by `?data=` value. */
export const DATA_SETS = {
  empty: () => EMPTY_RECORDS,
  sample: buildSampleRecords,
  large: buildLargeRecords,
  extreme: buildExtremeRecords,
} satisfies Record<string, (now: Date) => Records>;
