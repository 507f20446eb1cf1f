import { getCell, type DataRow } from '../columns/dataRows';
import { getCellText, isFilled, normalizeLine } from '../sheet';

/** A row that only divides the table, such as "Level 2" or "IDF-3". */
export interface Heading {
  text: string;
  isCloset: boolean;
}

const SAMPLE_ROW_COUNT = 100;
const CLOSET_HEADING = /^(mdf|(idf|mdf|tr|closet)([ -]\w{1,2}|\d{1,2}[a-z]?)([.-]\w)?):?$/i;
const WORDS = /^(?=.* )\D+$/;
const AREA_HEADING =
  /^(level|floor|building|bldg|wing|phase|area|page|sheet|rev|revision|notes?|end of)[ :.]|\b(floor|level|wing)$|^[#*=-]+\s|:(\s|$)/i;

const hasOneValue = ({ cells }: DataRow) => cells.filter(isFilled).length === 1;

/** Judges a row by the full rows of its table, where `MDF-01` or `Front door` may be cable IDs. */
export function createHeadingFinder(rows: readonly DataRow[]): (row: DataRow) => Heading | null {
  const cableIds = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((row) => !hasOneValue(row))
    .map((row) => getCellText(getCell(row, 'cableId')));
  const isUnlikeIds = (text: string, pattern: RegExp) =>
    pattern.test(text) && cableIds.length > 0 && !cableIds.some((id) => pattern.test(id));

  return (row) => {
    if (!hasOneValue(row)) return null;
    const text = normalizeLine(getCellText(row.cells.find(isFilled)));
    if (isUnlikeIds(text, CLOSET_HEADING)) return { text: text.replace(':', ''), isCloset: true };
    return AREA_HEADING.test(text) || isUnlikeIds(text, WORDS) ? { text, isCloset: false } : null;
  };
}
