import { isEmptyChangeSet } from '../../../services/records/changeSet';
import { buildTestDrop, buildTestIdf, buildTestRecords } from '../../support/builders';
import { readImportFixture } from '../../support/importFiles';
import { IMPORT_CONTEXT, importPullSheet, importResults } from '../../support/planImports';

const HEADER = 'Cable ID,Result,Date';
const readFixtureLines = (name: string) => [new TextDecoder().decode(readImportFixture(name))];
const listSubjects = (items: { subject: string }[]) => items.map(({ subject }) => subject);
const singleRecords = buildTestRecords({ drops: [buildTestDrop({ cableIds: ['A1'] })] });

describe('the sample results', () => {
  const { records } = importPullSheet(
    buildTestRecords(),
    readFixtureLines('semicolon-with-stages.csv'),
  );
  const resultLines = readFixtureLines('test-results.csv');

  it('mark the passes and flag the failure', () => {
    expect(importResults(records, resultLines).drops).toMatchObject([
      { tested: true, attention: false },
      { tested: true, attention: false },
      { tested: false, attention: true, notes: 'Failed test: 2A-003', patched: true },
      { tested: false, attention: false },
    ]);
  });

  it('list the retested cable and the unmatched ID', () => {
    const { plan } = importResults(records, resultLines);

    expect(listSubjects(plan.retestedCables)).toEqual(['2A-001']);
    expect(listSubjects(plan.unmatchedCables)).toEqual(['9Z-999']);
  });

  it('change nothing the second time', () => {
    const importedRecords = importResults(records, resultLines).records;

    expect(isEmptyChangeSet(importResults(importedRecords, resultLines).plan.changeSet)).toBe(true);
  });
});

describe('a result', () => {
  it.each([
    ['PASS', true],
    ['PASS*', true],
    ['*PASS', true],
    ['pass', true],
    ['Marginal Pass', true],
    ['P', true],
    ['F', false],
    ['FAIL', false],
    ['FAIL*', false],
  ])('%s sets Tested to %s', (result, isTested) => {
    const { drops } = importResults(singleRecords, ['Cable ID,Test Summary', `A1,${result}`]);

    expect(drops).toMatchObject([{ tested: isTested, attention: !isTested }]);
  });

  it.each(['Overall Status', 'Test Status'])('is found under %s', (headerName) => {
    const { drops } = importResults(singleRecords, [`Cable ID,${headerName}`, 'A1,PASS']);

    expect(drops).toMatchObject([{ tested: true }]);
  });

  it('that is neither a pass nor a failure is reported', () => {
    const { plan } = importResults(singleRecords, [HEADER, 'A1,INFO,']);

    expect(plan.warnings).toMatchObject([{ rowNumber: 2 }]);
    expect(isEmptyChangeSet(plan.changeSet)).toBe(true);
  });
});

describe('the latest test', () => {
  it.each([
    ['ISO dates', '2026-03-02T09:00:00', '2026-03-01T09:00:00'],
    ['a day past the 12th', '01/03/2026', '25/02/2026'],
    ['times on one day', '02/03/2026 01:05 PM', '02/03/2026 11:30 AM'],
    ['month names', '2-Mar-26', '"Feb 3, 2026"'],
    ['time zones', '2026-03-02T09:00-06:00', '2026-03-02T14:00Z'],
  ])('is found by %s against the row order', (_name, laterDate, earlierDate) => {
    const { drops } = importResults(singleRecords, [
      HEADER,
      `A1,PASS,${laterDate}`,
      `A1,FAIL,${earlierDate}`,
    ]);

    expect(drops[0]?.tested).toBe(true);
  });

  it.each([
    ['the day and month could be swapped', '02/01/2026', '01/02/2026'],
    ['a date is missing', '2026-03-02', ''],
    ['the dates are equal', '2026-03-02', '2026-03-02'],
  ])('is the last row when %s', (_name, firstDate, secondDate) => {
    const { drops } = importResults(singleRecords, [
      HEADER,
      `A1,PASS,${firstDate}`,
      `A1,FAIL,${secondDate}`,
    ]);

    expect(drops[0]?.tested).toBe(false);
  });

  it('uses a separate time column', () => {
    const lines = [`${HEADER},Time`, 'A1,PASS,2026-03-02,14:00', 'A1,FAIL,2026-03-02,9:00'];

    expect(importResults(singleRecords, lines).drops[0]?.tested).toBe(true);
  });

  it('dates the Tested stage', () => {
    const { drops } = importResults(singleRecords, [HEADER, 'A1,PASS,2026-03-02T14:00Z']);

    expect(drops[0]?.stageCompletedAt).toEqual({ tested: '2026-03-02T14:00:00.000Z' });
  });
});

describe('a drop of several cables', () => {
  const records = buildTestRecords({
    drops: [buildTestDrop({ cableIds: ['A1', 'A2'], notes: 'Floor box' })],
  });

  it('is only listed while a cable has no result', () => {
    const { drops, plan } = importResults(records, [HEADER, 'A1,PASS,']);

    expect(drops[0]?.tested).toBe(false);
    expect(plan.partlyTestedDrops).toEqual([{ subject: 'A1 · A2', detail: 'No result for A2' }]);
  });

  it('gets a note that names the failed cable', () => {
    expect(importResults(records, [HEADER, 'A1,PASS,', 'A2,FAIL,']).drops[0]?.notes).toBe(
      'Floor box\nFailed test: A2',
    );
  });
});

describe('a failure of a Tested drop', () => {
  const drop = buildTestDrop({
    cableIds: ['A1'],
    tested: true,
    stageCompletedAt: { tested: '2026-03-05T18:00:00.000Z' },
  });
  const records = buildTestRecords({ drops: [drop] });

  it('is only listed when it is older than the Tested date', () => {
    const { drops, plan } = importResults(records, [HEADER, 'A1,FAIL,2026-03-04']);

    expect(drops).toEqual([drop]);
    expect(listSubjects(plan.outdatedFailures)).toEqual(['A1']);
  });

  it.each(['2026-03-06', '2026-03-05', '03/04/2026', ''])(
    'clears Tested when its date %j may be newer',
    (date) => {
      expect(importResults(records, [HEADER, `A1,FAIL,${date}`]).drops[0]?.tested).toBe(false);
    },
  );

  it('keeps notes that have no room left', () => {
    const notes = 'x'.repeat(1995);
    const { drops } = importResults(buildTestRecords({ drops: [{ ...drop, notes }] }), [
      HEADER,
      'A1,FAIL,',
    ]);

    expect(drops).toMatchObject([{ notes, attention: true }]);
  });
});

describe('an ID in several IDFs', () => {
  const idfs = [buildTestIdf({ name: 'IDF-1' }), buildTestIdf({ name: 'IDF-2' })];
  const idfIds = idfs.map(({ id }) => id);
  const records = buildTestRecords({
    idfs,
    drops: idfIds.map((idfId) => buildTestDrop({ cableIds: ['A1'], idfId })),
  });
  const lines = [HEADER, 'A1,PASS,'];

  it('asks between those IDFs', () => {
    expect([...importResults(records, lines).plan.sharedIdfIds]).toEqual(idfIds);
  });

  it('applies to the chosen IDF only', () => {
    expect(importResults(records, lines, { idfId: idfIds[1]! }).drops).toMatchObject([
      { tested: false },
      { tested: true },
    ]);
  });

  it('needs no question when the file has an IDF column', () => {
    const { drops, plan } = importResults(records, ['Cable ID,IDF,Result', 'A1,idf-1,PASS']);

    expect(plan.sharedIdfIds.size).toBe(0);
    expect(drops).toMatchObject([{ tested: true }, { tested: false }]);
  });

  it('is listed and not applied while it matches several drops', () => {
    const { plan } = importResults(records, lines, 'project');

    expect(listSubjects(plan.ambiguousCables)).toEqual(['A1']);
    expect(isEmptyChangeSet(plan.changeSet)).toBe(true);
  });
});

describe('a date with a mistyped year', () => {
  it('is reported, and does not become the Tested date', () => {
    const { plan, drops } = importResults(singleRecords, [HEADER, 'A1,PASS,3/25/202']);

    expect(plan.warnings).toMatchObject([{ rowNumber: 2 }]);
    expect(drops).toMatchObject([{ stageCompletedAt: { tested: IMPORT_CONTEXT.now } }]);
  });
});
