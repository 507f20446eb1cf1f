import { MAX_DROP_SIZE } from '../../models/limits';
import { getCellText, type SheetRow } from '../sheet';
import {
  GENERIC_CABLE_RANK,
  getHeaderRank,
  NUMBERED_CABLE_RANK,
  type ColumnRole,
} from './columnRoles';

/** By column index. Null is a column that is not imported. */
export type ColumnRoles = readonly (ColumnRole | null)[];

interface Candidate {
  columnIndex: number;
  headerKey: string;
  rank: number;
}

const SMALL_COUNT = /^[1-9]\d?$/;
const SERVICE_PREFIX = /^(data|voice|phone)/;
const CABLE_MEDIUM = /^(cat ?-?[3-8]|om[1-5]|os[12]|rg-? ?\d|fib(er|re)|coax)/i;

function listCandidates(headerKeys: readonly string[], role: ColumnRole): Candidate[] {
  return headerKeys
    .map((headerKey, columnIndex) => ({
      columnIndex,
      headerKey,
      rank: getHeaderRank(headerKey, role),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank || left.columnIndex - right.columnIndex);
}

function listValues({ columnIndex }: Candidate, rows: readonly SheetRow[]): string[] {
  return rows.map(({ cells }) => getCellText(cells[columnIndex])).filter(Boolean);
}

/** A name can suggest cable IDs while the values are a medium, a row counter or a quantity. */
function rateValues(candidate: Candidate, rows: readonly SheetRow[]) {
  const values = listValues(candidate, rows);
  if (values.length === 0) return 'unlikely';
  if (candidate.rank === 0) return 'likely';
  if (values.every((value) => CABLE_MEDIUM.test(value))) return 'impossible';
  if (!values.every((value) => SMALL_COUNT.test(value))) return 'likely';
  return candidate.rank >= GENERIC_CABLE_RANK ? 'impossible' : 'unlikely';
}

const isServiceColumn = ({ headerKey }: Candidate) => SERVICE_PREFIX.test(headerKey);

/**
 * True for `Cable 2` beside `Cable 1` or `Cable`, for `Voice jack` beside `Data jack`, and for a
 * repeated name nearby with other IDs.
 */
function isSameSet(best: Candidate, other: Candidate, rows: readonly SheetRow[]): boolean {
  if (other.headerKey === best.headerKey) {
    const isNearby = Math.abs(other.columnIndex - best.columnIndex) < MAX_DROP_SIZE;
    return isNearby && listValues(other, rows).join() !== listValues(best, rows).join();
  }
  if (other.rank === best.rank && [best, other].every(isServiceColumn)) return true;
  if (other.rank !== NUMBERED_CABLE_RANK) return `${other.headerKey}2` === best.headerKey;
  const stem = best.rank === NUMBERED_CABLE_RANK ? best.headerKey.slice(0, 2) : best.headerKey;
  return other.headerKey.startsWith(stem);
}

function selectCableCandidates(allCandidates: Candidate[], rows: readonly SheetRow[]) {
  const candidates = allCandidates.filter((other) => rateValues(other, rows) !== 'impossible');
  const best = candidates.find((other) => rateValues(other, rows) === 'likely') ?? candidates[0];
  if (!best) return [];
  return candidates.filter((other) => other === best || isSameSet(best, other, rows));
}

function selectCandidates(role: ColumnRole, candidates: Candidate[], rows: readonly SheetRow[]) {
  if (role === 'cableId') return selectCableCandidates(candidates, rows);
  if (role === 'notes' || role === 'testDate') return candidates;
  const [best] = candidates;
  if (role !== 'location' || !best) return candidates.slice(0, 1);
  // "Room number" and "Room name" are one location. A repeated name is another end of the cable.
  return candidates.filter(
    (candidate) =>
      candidate === best ||
      (candidate.rank === best.rank &&
        candidate.headerKey !== best.headerKey &&
        candidate.headerKey.startsWith('r')),
  );
}

/** The length of the run that `items` repeats, or its whole length when it repeats none. */
export function findPeriod(items: readonly string[]): number {
  for (let period = 2; period <= items.length / 2; period++) {
    const repeats = items.every((item, index) => item === items[index % period]);
    if (repeats && items.length % period === 0 && items[0] !== items[1]) return period;
  }
  return items.length;
}

/** Gives each of `roles` to the columns that name it best. Tables side by side get the same roles. */
export function mapColumns(
  headerKeys: readonly string[],
  roles: readonly ColumnRole[],
  sampleRows: readonly SheetRow[],
): ColumnRoles {
  const namedIndexes = headerKeys.flatMap((key, index) => (key ? [index] : []));
  const period = findPeriod(headerKeys.filter(Boolean));
  const firstTableKeys = headerKeys.slice(0, namedIndexes[period]);

  const columnRoles: (ColumnRole | null)[] = headerKeys.map(() => null);
  for (const role of roles) {
    const candidates = listCandidates(firstTableKeys, role);
    for (const { columnIndex } of selectCandidates(role, candidates, sampleRows)) {
      columnRoles[columnIndex] ??= role;
    }
  }
  namedIndexes.forEach((columnIndex, position) => {
    columnRoles[columnIndex] = columnRoles[namedIndexes[position % period] ?? -1] ?? null;
  });
  return columnRoles;
}
