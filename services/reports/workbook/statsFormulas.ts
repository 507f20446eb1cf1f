import type { CellFormulaValue } from 'exceljs';

import { calculatePercent } from '../../drops/completion';
import type { DropStats } from '../../drops/stats';
import type { Stage } from '../../models/entities';
import { YES, type DropSheetColumn } from '../workbookLayout';
import { COLUMN_LETTERS, FIRST_DROP_ROW } from './dropSheet';

export type Measure = 'drops' | 'cables' | Stage | 'complete' | 'attention';

/** The rows of a drop sheet that a formula counts. */
export interface DropRange {
  /** Has no apostrophe; see `createSheetName`. */
  sheetName: string;
  dropCount: number;
  /** An integer key, because COUNTIFS reads names such as `1.10` or `A*` as numbers and patterns. */
  filter?: { column: 'idfKey' | 'dropTypeKey'; key: number };
}

export function getMeasureValue(stats: DropStats, measure: Measure): number {
  const values = {
    drops: stats.dropCount,
    cables: stats.cableCount,
    complete: stats.completeCount,
    attention: stats.attentionCount,
    ...stats.stageCounts,
  };
  return values[measure];
}

export function buildMeasureFormula(
  { sheetName, dropCount, filter }: DropRange,
  measure: Measure,
): string {
  const lastRowNumber = FIRST_DROP_ROW + Math.max(dropCount - 1, 0);
  const getRange = (column: DropSheetColumn) => {
    const letter = COLUMN_LETTERS[column];
    return `'${sheetName}'!$${letter}$${FIRST_DROP_ROW}:$${letter}$${lastRowNumber}`;
  };
  const keyCriterion = filter && `${getRange(filter.column)},${filter.key}`;
  const cableCounts = getRange('cableCount');

  if (measure === 'drops') {
    return keyCriterion ? `COUNTIFS(${keyCriterion})` : `COUNT(${cableCounts})`;
  }
  if (measure === 'cables') {
    return keyCriterion ? `SUMIFS(${cableCounts},${keyCriterion})` : `SUM(${cableCounts})`;
  }
  const flagCriterion = `${getRange(measure)},"${YES}"`;
  return `COUNTIFS(${keyCriterion ? `${keyCriterion},` : ''}${flagCriterion})`;
}

/** A cell address with the value that the cell has at export. */
export interface CountCell {
  address: string;
  value: number;
}

/** The rounding of `calculatePercent`, as a formula whose value is a fraction of 1. */
export function buildPercentFormula(count: CountCell, total: CountCell): CellFormulaValue {
  const tenths = `MAX(1,MIN(999,ROUND(${count.address}*1000/${total.address},0)))`;
  return {
    formula: `IF(${count.address}=0,0,IF(${count.address}=${total.address},1,${tenths}/1000))`,
    result: Math.round(calculatePercent(count.value, total.value) * 10) / 1000,
  };
}
