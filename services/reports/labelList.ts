import { unparse } from 'papaparse';

import type { ProjectReport } from './reportData';

const HEADERS = ['Cable ID', 'IDF', 'Type', 'Location'];

/** Without it, Windows programs read the file in their local code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** papaparse's default pattern misses a value that has a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** One row per cable. A missing IDF or type is empty, so that no label reads "No IDF". */
export function buildLabelList({ idfSections, getTypeName }: ProjectReport): string {
  const rows = idfSections.flatMap(({ id, name, drops }) =>
    drops.flatMap((drop) =>
      drop.cableIds.map((cableId) => [
        cableId,
        id === null ? '' : name,
        getTypeName(drop) ?? '',
        drop.location,
      ]),
    ),
  );
  return `${BYTE_ORDER_MARK}${unparse([HEADERS, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}
