import { groupBy } from '../../collections';
import type { PreviewItem } from '../../drops/previewItem';
import { NO_IDF_LABEL } from '../../models/labels';
import { formatList } from '../../text/format';
import { isSameName, normalizeName } from '../../text/names';
import { indexByCableId, type NamedDrop } from '../namedDrops';
import type { CableTest } from './readTestResults';

/** The IDF that a file is for, where `idfId` is null for "No IDF", or the whole project. */
export type ResultScope = { idfId: string | null } | 'project';

export interface TestMatches {
  /** For each drop, the tests of each normalized cable ID in file order. */
  testsByDrop: Map<NamedDrop, Map<string, CableTest[]>>;
  /** The IDFs that share a tested ID. When there are any, the user chooses the scope. */
  sharedIdfIds: Set<string | null>;
  unmatchedCables: PreviewItem[];
  ambiguousCables: PreviewItem[];
}

function formatIdfNames(drops: readonly NamedDrop[]): string {
  return formatList([...new Set(drops.map(({ idfName }) => idfName ?? NO_IDF_LABEL))]);
}

export function matchTests(
  tests: readonly CableTest[],
  namedDrops: readonly NamedDrop[],
  scope: ResultScope | null,
): TestMatches {
  const dropsByCableId = indexByCableId(namedDrops);
  const projectIdfNames = new Set(namedDrops.map(({ idfName }) => normalizeName(idfName ?? '')));
  const matches: TestMatches = {
    testsByDrop: new Map(),
    sharedIdfIds: new Set(),
    unmatchedCables: [],
    ambiguousCables: [],
  };

  // The file's IDF column counts only where it uses the project's names.
  const getIdfName = ({ idfName }: CableTest) =>
    idfName !== null && projectIdfNames.has(normalizeName(idfName)) ? idfName : null;
  const getKey = (test: CableTest) => normalizeName(`${getIdfName(test) ?? ''}\n${test.cableId}`);

  groupBy(tests, getKey).forEach((cableTests) => {
    const [firstTest] = cableTests;
    if (!firstTest) return;
    const subject = firstTest.cableId;
    const cableId = normalizeName(subject);
    const idfName = getIdfName(firstTest);
    const allDrops = dropsByCableId.get(cableId) ?? [];
    if (idfName === null && new Set(allDrops.map(({ drop }) => drop.idfId)).size > 1) {
      for (const { drop } of allDrops) matches.sharedIdfIds.add(drop.idfId);
    }
    const drops = allDrops.filter((named) => {
      if (idfName !== null) return isSameName(named.idfName, idfName);
      return scope === null || scope === 'project' || named.drop.idfId === scope.idfId;
    });

    const [namedDrop, otherDrop] = drops;
    if (!namedDrop) {
      const detail =
        allDrops.length > 0 ? `Only in ${formatIdfNames(allDrops)}` : 'No drop has this ID';
      matches.unmatchedCables.push({ subject, detail });
    } else if (otherDrop) {
      const detail = `${drops.length} drops in ${formatIdfNames(drops)}`;
      matches.ambiguousCables.push({ subject, detail });
    } else {
      const testsByCableId = matches.testsByDrop.get(namedDrop) ?? new Map<string, CableTest[]>();
      testsByCableId.set(cableId, [...(testsByCableId.get(cableId) ?? []), ...cableTests]);
      matches.testsByDrop.set(namedDrop, testsByCableId);
    }
  });
  return matches;
}
