import { LETTER } from '../../../services/reports/paperSize';
import {
  renderReportHtml,
  type ReportOptions,
} from '../../../services/reports/pdf/renderReportHtml';
import { getProjectReport } from '../../../services/reports/reportData';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestDropType,
  buildTestIdf,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';
import { readReportPages } from '../../support/reportPages';

type Collections = Parameters<typeof buildTestRecords>[0];

function renderHtml(collections: Collections, options: Partial<ReportOptions> = {}): string {
  const report = getProjectReport(buildTestRecords(collections), TEST_PROJECT_ID);
  const date = new Date('2026-03-10T15:00:00Z');
  const defaults = { date, paperSize: LETTER, listEveryDrop: true, includeNotes: true };
  return renderReportHtml(report, { ...defaults, ...options }).html;
}

const renderPages = (...parameters: Parameters<typeof renderHtml>) =>
  readReportPages(renderHtml(...parameters));

test('page 1 has the project, the client, the date and the totals', () => {
  const drops = [
    buildTestDrop({ cableIds: ['A1', 'A2'], completeOverride: true }),
    ...buildTestDrops(2, { attention: true }),
  ];
  const [page] = renderPages({ projects: [buildTestProject({ client: 'Acme' })], drops });
  expect(page).toContain('Progress report · March 10, 2026 Main Office Acme 33.3% complete');
  expect(page).toContain('3 Drops 4 Cables 1 Drops complete 2 Need attention');
});

test("a stage's gain counts only the drops that reached it since Monday", () => {
  const drops = ['2026-03-09T05:00:00.000Z', '2026-03-09T04:59:00.000Z', undefined].map((tested) =>
    buildTestDrop({ tested: true, stageCompletedAt: { tested } }),
  );
  expect(renderPages({ drops })[0]).toContain('Tested 3 100% +1 this week');
});

test('page 1 holds both breakdowns of a project with 24 IDFs and 8 types', () => {
  const idfs = Array.from({ length: 24 }, (_, index) => buildTestIdf({ name: `IDF-${index}` }));
  const dropTypes = Array.from({ length: 8 }, (_, index) =>
    buildTestDropType({ name: `T${index}` }),
  );
  const drops = dropTypes.map(({ id }) => buildTestDrop({ dropTypeId: id, idfId: idfs[0]?.id }));
  const pages = renderPages({ idfs, dropTypes, drops }, { listEveryDrop: false });
  expect(pages).toEqual([expect.stringMatching(/IDF-23 .* T7 /)]);
});

test('drops are listed by IDF order, then in natural order, with No IDF last', () => {
  const idfs = [buildTestIdf({ name: 'Annex', sortOrder: 1 }), buildTestIdf({ name: 'MDF' })];
  const drops = [
    buildTestDrop({ cableIds: ['A-1'] }),
    buildTestDrop({ cableIds: ['B-1'], idfId: idfs[0]?.id }),
    buildTestDrop({ cableIds: ['C-10'], idfId: idfs[1]?.id }),
    buildTestDrop({ cableIds: ['C-2'], idfId: idfs[1]?.id }),
  ];
  expect(renderPages({ idfs, drops })[1]).toMatch(/MDF .*C-2 .*C-10 .*Annex .*B-1 .*No IDF .*A-1 /);
});

test('an overridden drop is labeled Marked complete and keeps its stages and attention', () => {
  const drops = [buildTestDrop({ roughPulled: true, completeOverride: true, attention: true })];
  expect(renderPages({ drops })[1]).toContain('C-001 No type ✓ – – – Marked complete Attention');
});

test('without the drop list, only drops that need attention are listed', () => {
  const drops = [buildTestDrop({ attention: true }), buildTestDrop({ cableIds: ['C-002'] })];
  const text = renderPages({ drops }, { listEveryDrop: false }).join();
  expect(text).toContain('C-001');
  expect(text).not.toContain('C-002');
});

test('without notes, the attention section has none either', () => {
  const drops = [buildTestDrop({ attention: true, notes: 'Private remark' })];
  expect(renderHtml({ drops })).toContain('Private remark');
  expect(renderHtml({ drops }, { includeNotes: false })).not.toContain('Private');
});

test("markup in any of the user's texts is escaped", () => {
  const text = '<i>&';
  const idf = buildTestIdf({ name: text });
  const dropType = buildTestDropType({ name: text });
  const values = { cableIds: [text], location: text, notes: text, attention: true };
  const drops = [buildTestDrop({ ...values, idfId: idf.id, dropTypeId: dropType.id })];
  const projects = [buildTestProject({ name: text, client: text })];
  const photos = { photos: [{ dataUri: null, caption: text, drops }], linkedCount: 1 };
  const html = renderHtml({ projects, idfs: [idf], dropTypes: [dropType], drops }, { photos });
  expect(html).toContain('&lt;i&gt;&amp;');
  expect(html).not.toContain('<i>');
});
