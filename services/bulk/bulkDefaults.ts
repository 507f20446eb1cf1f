import { getNewDropValues, type DropPreset } from '../editor/newDropValues';
import { NO_STAGES } from '../models/factories';
import type { ProjectContents } from '../records/records';
import type { BulkInput } from './bulkBatch';
import { MAX_PAD_WIDTH } from './bulkRange';

const NUMBERED_ID = /^(.*?)(\d+)[a-z]?$/i;

/** Continues after the project's newest drop, as a single new drop does. The end is left blank. */
export function getInitialBulkInput(contents: ProjectContents, preset: DropPreset = {}): BulkInput {
  const { idfId, dropTypeId, cableIds } = getNewDropValues(contents, preset);
  const [, prefix = '', digits = '001'] = NUMBERED_ID.exec(cableIds[0] ?? '') ?? [];
  return {
    prefix,
    start: digits.replace(/^0+(?=\d)/, ''),
    end: '',
    padWidth: String(Math.min(digits.length, MAX_PAD_WIDTH)),
    size: cableIds.length,
    numbering: 'consecutive',
    idfId,
    dropTypeId,
    stageFlags: preset.defaultFlags ?? NO_STAGES,
  };
}
