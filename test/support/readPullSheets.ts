import { importWithDefaults } from '../../dev/scripts/importWithDefaults';
import { encodeLines } from './importFiles';

/** Imports into an empty project. Each drop's `cableIds` are joined with `+`. */
export async function importFile(bytes: Uint8Array) {
  const { drops, warnings } = await importWithDefaults(bytes);
  return {
    drops,
    cableIds: drops.map((drop) => drop.cableIds.join('+')),
    warningRowNumbers: warnings.map(({ rowNumber }) => rowNumber),
    warningText: warnings.map(({ message }) => message).join('\n'),
  };
}

export const importLines = (...lines: string[]) => importFile(encodeLines(...lines));
