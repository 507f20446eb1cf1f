import { applyDropValues } from '../../drops/dropValues';
import { buildPreviewItem, type PreviewItem } from '../../drops/previewItem';
import type { Drop, Timestamp } from '../../models/entities';
import type { EditContext } from '../../models/factories';
import { MAX_NOTES_LENGTH } from '../../models/limits';
import type { Records } from '../../records/records';
import { formatCount, formatList, formatNumber } from '../../text/format';
import { normalizeName } from '../../text/names';
import type { ImportPlan } from '../importPlan';
import { formatNames, listNamedDrops, type NamedDrop } from '../namedDrops';
import { matchTests, type ResultScope, type TestMatches } from './matchTests';
import type { CableTest, TestResults } from './readTestResults';

interface DropOutcomes {
  passedDrops: PreviewItem[];
  failedDrops: PreviewItem[];
  partlyTestedDrops: PreviewItem[];
  /** Failures from before the drop was marked Tested. They change nothing. */
  outdatedFailures: PreviewItem[];
  /** Cables with both a pass and a failure. */
  retestedCables: PreviewItem[];
}

export interface TestResultsPlan
  extends ImportPlan, DropOutcomes, Omit<TestMatches, 'testsByDrop'> {
  /** Drops that already show what the file says. */
  unchangedDropCount: number;
}

/** By date where every reading of the dates gives the same test, otherwise the last row. */
function findLatestTest(tests: readonly CableTest[]): CableTest | undefined {
  const lastTest = tests[tests.length - 1];
  if (!lastTest || tests.some(({ times }) => times.length === 0)) return lastTest;
  const [latestTest, ...otherTests] = lastTest.times.map((_, readingIndex) => {
    const getStart = (test: CableTest) => test.times[readingIndex]?.start ?? 0;
    return tests.reduce((latest, test) => (getStart(test) >= getStart(latest) ? test : latest));
  });
  return otherTests.every((test) => test === latestTest) ? latestTest : lastTest;
}

function isBeforeTestedDate({ times }: CableTest, drop: Drop): boolean {
  const testedAt = drop.stageCompletedAt.tested;
  return !!testedAt && times.length > 0 && times.every(({ end }) => end < Date.parse(testedAt));
}

/** The time of the last pass where it is certain, so that a later failure is not taken as outdated. */
function getTestedAt(tests: readonly (CableTest | undefined)[], now: Timestamp): Timestamp {
  const starts = tests.map((test) => {
    const [time, otherTime = time] = test?.times ?? [];
    return time && time.start === otherTime?.start ? time.start : Infinity;
  });
  return new Date(Math.min(Math.max(...starts), Date.parse(now))).toISOString();
}

function applyFailures(
  namedDrop: NamedDrop,
  cableIds: string[],
  now: Timestamp,
  outcomes: DropOutcomes,
) {
  const { drop } = namedDrop;
  const existingLines = drop.notes.split('\n');
  const newLines = cableIds
    .map((cableId) => `Failed test: ${cableId}`)
    .filter((line) => !existingLines.includes(line));
  const fullNotes = [drop.notes, ...newLines].join('\n').trim();
  const fits = fullNotes.length <= MAX_NOTES_LENGTH;
  const notes = fits ? fullNotes : drop.notes;
  if (!drop.tested && drop.attention && notes === drop.notes) return null;

  const lines = [formatNames(namedDrop)];
  if (drop.size > 1) lines.push(`${formatList(cableIds)} failed`);
  if (drop.tested) lines.push('Tested will be cleared');
  if (!fits) lines.push('Its notes are full, so no note is added');
  outcomes.failedDrops.push(buildPreviewItem(drop, lines.join('\n')));
  return applyDropValues(drop, { tested: false, attention: true, notes }, now);
}

/** Returns the changed drop, or null. Lists the drop in `outcomes`. */
function applyTests(
  namedDrop: NamedDrop,
  testsByCableId: Map<string, CableTest[]>,
  now: Timestamp,
  outcomes: DropOutcomes,
): Drop | null {
  const { drop } = namedDrop;
  const failedIds: string[] = [];
  const untestedIds: string[] = [];
  const latestTests = drop.cableIds.map((cableId) => {
    const tests = testsByCableId.get(normalizeName(cableId)) ?? [];
    const test = findLatestTest(tests);
    if (tests.some(({ hasPassed }) => hasPassed !== test?.hasPassed)) {
      const detail = `Its latest test ${test?.hasPassed ? 'passed' : 'failed'}`;
      outcomes.retestedCables.push({ subject: cableId, detail });
    }
    if (!test) untestedIds.push(cableId);
    else if (!test.hasPassed && isBeforeTestedDate(test, drop)) {
      outcomes.outdatedFailures.push({ subject: cableId, detail: 'It stays Tested' });
    } else if (!test.hasPassed) failedIds.push(cableId);
    return test;
  });

  if (failedIds.length > 0) return applyFailures(namedDrop, failedIds, now, outcomes);
  if (untestedIds.length > 0) {
    outcomes.partlyTestedDrops.push(
      buildPreviewItem(drop, `No result for ${formatList(untestedIds)}`),
    );
  }
  if (drop.tested || untestedIds.length > 0) return null;
  outcomes.passedDrops.push(buildPreviewItem(drop, formatNames(namedDrop)));
  return applyDropValues(drop, { tested: true }, getTestedAt(latestTests, now));
}

function buildUndoMessage({ passedDrops, failedDrops }: DropOutcomes): string {
  if (passedDrops.length === 0) return `${formatCount(failedDrops.length, 'drop')} failed testing`;
  const message = `${formatCount(passedDrops.length, 'drop')} marked Tested`;
  return failedDrops.length > 0
    ? `${message}, ${formatNumber(failedDrops.length)} failed`
    : message;
}

export function planTestResults(
  records: Records,
  projectId: string,
  { tests, warnings }: TestResults,
  scope: ResultScope | null,
  { now }: EditContext,
): TestResultsPlan {
  const { testsByDrop, ...matches } = matchTests(tests, listNamedDrops(records, projectId), scope);
  const outcomes: DropOutcomes = {
    passedDrops: [],
    failedDrops: [],
    partlyTestedDrops: [],
    outdatedFailures: [],
    retestedCables: [],
  };
  const updatedDrops = [...testsByDrop].flatMap(
    ([namedDrop, testsByCableId]) => applyTests(namedDrop, testsByCableId, now, outcomes) ?? [],
  );
  return {
    ...matches,
    ...outcomes,
    changeSet: { drops: { put: updatedDrops } },
    undoMessage: buildUndoMessage(outcomes),
    warnings,
    unchangedDropCount: testsByDrop.size - updatedDrops.length - outcomes.partlyTestedDrops.length,
  };
}
