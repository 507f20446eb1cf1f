import { getNewDropValues, type DropPreset } from '../editor/newDropValues';
import type { Drop } from '../models/entities';
import { NO_STAGES } from '../models/factories';
import type { BulkInput } from './bulkBatch';
import { MAX_PAD_WIDTH } from './bulkRange';

const NUMBERED_ID = /^(.*?)(\d+)[a-z]?$/i;

/** Continues after the project's newest drop, as a single new drop does. The end is left blank. */
export function getInitialBulkInput(drops: readonly Drop[], preset: DropPreset = {}): BulkInput {
  const { idfId, dropTypeId, cableIds } = getNewDropValues(drops, preset);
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
