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

/** Sets aside a column whose name suggests cable IDs and whose values do not, or that has none. */
function filterCableCandidates(candidates: Candidate[], sampleRows: readonly SheetRow[]) {
  const listValues = ({ columnIndex }: Candidate) =>
    sampleRows.map(({ cells }) => getCellText(cells[columnIndex])).filter(Boolean);
  const hasOnly = (candidate: Candidate, pattern: RegExp) =>
    listValues(candidate).every((value) => pattern.test(value));

  const possibleCandidates = candidates.filter(
    (candidate) =>
      listValues(candidate).length === 0 ||
      !(
        (candidate.rank > 0 && hasOnly(candidate, CABLE_MEDIUM)) ||
        (candidate.rank >= GENERIC_CABLE_RANK && hasOnly(candidate, SMALL_COUNT))
      ),
  );
  const likelyCandidates = possibleCandidates.filter(
    (candidate) =>
      !hasOnly(candidate, SMALL_COUNT) ||
      (candidate.rank === 0 && listValues(candidate).length > 0),
  );
  const [best] = likelyCandidates.length > 0 ? likelyCandidates : possibleCandidates;
  if (!best) return [];
  // "Cable ID" followed by "Cable ID 2" is a numbered set, but not when there is a "Cable 1" too.
  const isNumberedSet = (candidate: Candidate) =>
    candidate.rank === NUMBERED_CABLE_RANK &&
    (best.rank === NUMBERED_CABLE_RANK
      ? candidate.headerKey.slice(0, 2) === best.headerKey.slice(0, 2)
      : candidate.headerKey.startsWith(best.headerKey));
  const unnumberedFirst = possibleCandidates.find(
    ({ headerKey }) => `${headerKey}2` === best.headerKey,
  );
  return possibleCandidates.filter(
    (candidate) =>
      candidate === best ||
      candidate === unnumberedFirst ||
      isNumberedSet(candidate) ||
      (candidate.headerKey === best.headerKey && candidate.columnIndex - best.columnIndex < 4),
  );
}

function selectCandidates(role: ColumnRole, candidates: Candidate[], rows: readonly SheetRow[]) {
  if (role === 'cableId') return filterCableCandidates(candidates, rows);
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
