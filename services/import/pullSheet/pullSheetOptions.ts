import { PULL_SHEET_ROLES } from '../columns/columnRoles';
import { detectTables, type Table } from '../columns/table';
import type { Sheet } from '../sheet';

export interface PullSheetOptions {
  tables: Table[];
  /** A sheet without an IDF column gives its name to its rows. */
  usesSheetNamesAsIdfs: boolean;
  /** When not null, it replaces each row's own value. */
  idfNameForAll: string | null;
  dropTypeNameForAll: string | null;
  /** Adjacent rows such as `214A` and `214B` become one drop. */
  groupsLetteredRows: boolean;
}

const CLOSET_WORD =
  /(^|[^a-z])(idf|mdf|bdf|tr|tc|ter|er|closet|(telecom|comms?|data|server) ?(room|rm))(?![a-z])/i;

/** The included sheets whose names could stand for an IDF. */
export function listSheetNamesWithoutIdf(tables: readonly Table[]): string[] {
  return tables.flatMap(({ sheet, isIncluded, columnRoles }) =>
    isIncluded && sheet.name !== null && !columnRoles.includes('idf') ? [sheet.name] : [],
  );
}

export function getDefaultPullSheetOptions(sheets: readonly Sheet[]): PullSheetOptions {
  const tables = detectTables(sheets, PULL_SHEET_ROLES, ['cableId']);
  const sheetNames = listSheetNamesWithoutIdf(tables);
  const closetCount = sheetNames.filter((name) => CLOSET_WORD.test(name)).length;
  return {
    tables,
    usesSheetNamesAsIdfs: closetCount > 0 && closetCount * 2 >= sheetNames.length,
    idfNameForAll: null,
    dropTypeNameForAll: null,
    groupsLetteredRows: true,
  };
}
