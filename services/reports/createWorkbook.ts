import type * as ExcelJs from 'exceljs';

/**
 * Returns an empty workbook, and loads exceljs on the first call. It uses the bare build, because
 * the default build replaces the global `Promise` on Hermes.
 */
export function createWorkbook(): ExcelJs.Workbook {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
  const { Workbook } = require('exceljs/dist/exceljs.bare.min.js') as typeof ExcelJs;
  return new Workbook();
}
