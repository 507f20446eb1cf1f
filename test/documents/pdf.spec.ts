import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { printWithChromium } from '../../dev/reports/printWithChromium';
import { buildExtremeRecords } from '../../dev/sampleData/buildExtremeRecords';
import { buildSampleRecords } from '../../dev/sampleData/buildSampleRecords';
import { generateRecords } from '../../dev/sampleData/generateRecords';
import { A4, LETTER } from '../../services/reports/paperSize';
import { getContentHeight } from '../../services/reports/pdf/pageLayout';
import { renderReportHtml, type ReportOptions } from '../../services/reports/pdf/renderReportHtml';
import { getProjectReport, type ProjectReport } from '../../services/reports/reportData';
import { TEST_PROJECT_ID } from '../support/builders';
import { readPdfPages } from './support/programs';
import { buildAwkwardRecords, buildStressRecords, TEXT_PATTERNS } from './support/stressRecords';

const date = new Date('2026-03-10T15:00:00Z');
const DEFAULT_OPTIONS = { date, paperSize: LETTER, listEveryDrop: true, includeNotes: true };

/** WebKit lays a page out at 0.8 points a pixel, and Chromium at 0.75. */
const WEBKIT_SCALE = 0.8 / 0.75;

const getSampleReport = () => getProjectReport(buildSampleRecords(date), 'northgate');
const getStressReport = (patterns: readonly string[]) =>
  getProjectReport(buildStressRecords(patterns), TEST_PROJECT_ID);
const listDrops = (report: ProjectReport) => report.idfSections.flatMap(({ drops }) => drops);

/** Describes each page that is higher than `maxHeight`, and each text that leaves its box. */
function findOverflows(page: Page, maxHeight: number): Promise<string[]> {
  return page.evaluate((maxPageHeight) => {
    const highPages = Array.from(document.querySelectorAll('article'))
      .filter((article) => article.offsetHeight > maxPageHeight)
      .map((article) => `${article.nextSibling?.textContent} is ${article.offsetHeight} px high`);
    const wideTexts = Array.from(document.querySelectorAll('td, th, header, footer, h3, figure'))
      .filter((element) => element.scrollWidth > element.clientWidth)
      .map((element) => `${element.tagName} overflows: ${element.textContent.slice(0, 40)}`);
    return [...highPages, ...wideTexts];
  }, maxHeight);
}

/** Prints `report`, checks that every page is whole and numbered, and resolves to their text. */
async function printAndCheckPages(
  page: Page,
  report: ProjectReport,
  options: Partial<ReportOptions> = {},
  scale?: number,
): Promise<string[]> {
  const { paperSize } = { ...DEFAULT_OPTIONS, ...options };
  const { html, pageCount } = renderReportHtml(report, { ...DEFAULT_OPTIONS, ...options });
  const job = { html, pageWidth: paperSize.width, pageHeight: paperSize.height };
  const pages = await readPdfPages(await printWithChromium(page, job, scale));

  expect(await findOverflows(page, getContentHeight(paperSize))).toEqual([]);
  expect(pages.map((text) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual(
    Array.from({ length: pageCount }, (_, index) => `Page ${index + 1} of ${pageCount}`),
  );
  return pages;
}

function findMissingCableIds(report: ProjectReport, pages: readonly string[]): string[] {
  const words = new Set(pages.join('\n').split(/[\s,]+/));
  return listDrops(report).flatMap((drop) => drop.cableIds.filter((id) => !words.has(id)));
}

for (const [paperName, paperSize] of Object.entries({ Letter: LETTER, A4 })) {
  for (const [engineName, scale] of Object.entries({ Android: 1, iOS: WEBKIT_SCALE })) {
    const condition = `on ${paperName} at the scale of ${engineName}`;

    test(`the sample report holds every cable ID ${condition}`, async ({ page }) => {
      const report = getSampleReport();
      const pages = await printAndCheckPages(page, report, { paperSize }, scale);
      expect(findMissingCableIds(report, pages)).toEqual([]);
    });

    test(`no page overflows with the widest and tallest text ${condition}`, async ({ page }) => {
      await printAndCheckPages(page, getStressReport(TEXT_PATTERNS), { paperSize }, scale);
    });
  }
}

test('no page overflows whichever script the project name is in', async ({ page }) => {
  for (const pattern of TEXT_PATTERNS) await printAndCheckPages(page, getStressReport([pattern]));
});

test('a report of 5,000 drops holds every cable ID, under a header on each page', async ({
  page,
}) => {
  const report = getProjectReport(generateRecords([5000], date), 'project1');
  const pages = await printAndCheckPages(page, report);
  expect(findMissingCableIds(report, pages)).toEqual([]);
  expect(pages.slice(1).filter((text) => !/Cable IDs +Type +Location/.test(text))).toEqual([]);
});

test('each 2,000-character note is whole on the page of its drop', async ({ page }) => {
  const report = getProjectReport(buildExtremeRecords(date), 'longest');
  const removeSpaces = (text: string) => text.replace(/\s/g, '');
  const pages = (await printAndCheckPages(page, report)).map(removeSpaces);
  for (const { cableIds, notes } of listDrops(report)) {
    const dropPage = pages.find((text) => text.includes(cableIds[3] ?? ''));
    expect(dropPage).toContain(removeSpaces(notes));
  }
});

test('markup and formulas in the data are printed as text', async ({ page }) => {
  const report = getProjectReport(buildAwkwardRecords(), 'project1');
  const text = (await printAndCheckPages(page, report)).join('');
  for (const literal of ['<b>AT&T</b>', '=A1', '004', '1-4']) expect(text).toContain(literal);
});

test('a project without drops prints one page of zeros', async ({ page }) => {
  const report = getProjectReport(buildExtremeRecords(date), 'emptyProject');
  const pages = await printAndCheckPages(page, report);
  expect(pages).toEqual([expect.stringMatching(/Total( +0){8} +0%/)]);
});

test('no page of photos overflows, whatever their captions', async ({ page }) => {
  const report = getStressReport(TEXT_PATTERNS);
  const drops = listDrops(report);
  const imageUris = ['rack.jpg', 'faceplate.jpg'].map((fileName) => {
    const imagePath = path.join(__dirname, '../../dev/sampleData/images', fileName);
    return `data:image/jpeg;base64,${readFileSync(imagePath, 'base64')}`;
  });
  const photos = drops.map((drop, index) => ({
    dataUri: imageUris[index % 3] ?? null,
    caption: Array.from(drop.notes).slice(0, 200).join(''),
    drops: drops.slice(index, index + 1 + (index % 9)),
  }));
  const options = { listEveryDrop: false, photos: { photos, linkedCount: photos.length } };
  const pages = await printAndCheckPages(page, report, options);
  expect(pages.at(-1)).toContain('Photos');
});
