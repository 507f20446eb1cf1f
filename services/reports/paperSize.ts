export interface PaperSize {
  /** Portrait size in points. */
  width: number;
  height: number;
  /** The `paperSize` value of SpreadsheetML. */
  spreadsheetCode: number;
}

export const LETTER: PaperSize = { width: 612, height: 792, spreadsheetCode: 1 };
export const A4: PaperSize = { width: 595, height: 842, spreadsheetCode: 9 };

const LETTER_REGION_CODES = new Set(
  'US CA MX AS GU MP PR VI BZ CL CO CR DO GT NI PA PH SV VE'.split(' '),
);

/** An unknown region gets Letter. */
export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode === null || LETTER_REGION_CODES.has(regionCode) ? LETTER : A4;
}
