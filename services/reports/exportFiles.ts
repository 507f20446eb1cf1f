import type { Services } from '../device/types';
import { SaveError } from '../models/errors';
import { getProjectContents, type Records } from '../records/records';
import { buildFileName, type FileNameParts } from '../sharing/fileName';
import { createSharedFileUri } from '../sharing/sharedFiles';
import { waitForRender } from '../tasks/waitForRender';
import { formatCount, formatNumber } from '../text/format';
import { buildLabelList } from './labelList';
import { getPaperSize, type PaperSize } from './paperSize';
import { printPdf } from './pdf/printPdf';
import { renderReportHtml } from './pdf/renderReportHtml';
import { loadReportPhotos } from './pdf/reportPhotos';
import { getGroupReport, getProjectReport } from './reportData';
import { buildGroupWorkbook } from './workbook/groupWorkbook';
import { buildProjectWorkbook } from './workbook/projectWorkbook';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export interface PdfOptions {
  listEveryDrop: boolean;
  includeNotes: boolean;
  includePhotos: boolean;
}

export const DEFAULT_PDF_OPTIONS: PdfOptions = {
  listEveryDrop: true,
  includeNotes: true,
  includePhotos: false,
};

export type ExportRequest =
  | ({ format: 'pdf'; projectId: string } & PdfOptions)
  | { format: 'workbook' | 'labels'; projectId: string }
  | { format: 'groupWorkbook'; groupId: string; includeArchived: boolean };

export interface ExportProgress {
  /** Text for the user. */
  message: string;
  /** From 0 to 1. */
  fraction: number;
}

export interface ExportFile {
  uri: string;
  name: string;
  mimeType: string;
}

interface ExportContext {
  services: Services;
  records: Records;
  date: Date;
  paperSize: PaperSize;
  /** Resolves after the screen has had the time to show the step, which may then block it. */
  startStep: (message: string, fraction: number) => Promise<void>;
}

type FileIdentity = Pick<FileNameParts, 'name' | 'description'> & {
  extension: keyof typeof MIME_TYPES;
};

function throwSaveError(cause: unknown): never {
  throw new SaveError(cause);
}

function createTarget({ services, date }: ExportContext, identity: FileIdentity): ExportFile {
  const name = buildFileName({ ...identity, date });
  return {
    uri: createSharedFileUri(services, name),
    name,
    mimeType: MIME_TYPES[identity.extension],
  };
}

async function saveFile(
  context: ExportContext,
  identity: FileIdentity,
  content: Uint8Array | string,
): Promise<ExportFile> {
  await context.startStep('Saving the file', 0.9);
  const file = createTarget(context, identity);
  await context.services.fileSystem.writeFile(file.uri, content).catch(throwSaveError);
  return file;
}

async function createPdf(context: ExportContext, projectId: string, options: PdfOptions) {
  const { services, records, date, paperSize, startStep } = context;
  const report = getProjectReport(records, projectId);
  const mediaItems = options.includePhotos ? getProjectContents(records, projectId).mediaItems : [];
  const photos = await loadReportPhotos(services, report, mediaItems, (index, count) =>
    startStep(
      `Adding photo ${formatNumber(index + 1)} of ${formatNumber(count)}`,
      index / count / 2,
    ),
  );

  await startStep('Laying out the pages', 0.5);
  const reportHtml = renderReportHtml(report, { ...options, date, paperSize, photos });
  await startStep(`Printing ${formatCount(reportHtml.pageCount, 'page')}`, 0.7);
  const printedUri = await printPdf(services.printer, reportHtml, paperSize);

  const { name } = report.project;
  const file = createTarget(context, { name, description: 'progress report', extension: 'pdf' });
  await services.fileSystem.moveFile(printedUri, file.uri).catch(throwSaveError);
  return file;
}

async function createProjectWorkbook(context: ExportContext, projectId: string) {
  const report = getProjectReport(context.records, projectId);
  await context.startStep(`Writing ${formatCount(report.stats.dropCount, 'drop')}`, 0.3);
  const bytes = await buildProjectWorkbook(report, context.date, context.paperSize);
  const { name } = report.project;
  return saveFile(context, { name, description: 'drops', extension: 'xlsx' }, bytes);
}

async function createLabelList(context: ExportContext, projectId: string) {
  const report = getProjectReport(context.records, projectId);
  await context.startStep(`Writing ${formatCount(report.stats.cableCount, 'label')}`, 0.3);
  const { name } = report.project;
  return saveFile(
    context,
    { name, description: 'labels', extension: 'csv' },
    buildLabelList(report),
  );
}

async function createGroupWorkbook(
  context: ExportContext,
  groupId: string,
  includeArchived: boolean,
) {
  const report = getGroupReport(context.records, groupId, includeArchived);
  await context.startStep(`Writing ${formatCount(report.projectReports.length, 'project')}`, 0.3);
  const bytes = await buildGroupWorkbook(report, context.date, context.paperSize);
  const { name } = report.group;
  return saveFile(context, { name, description: 'portfolio', extension: 'xlsx' }, bytes);
}

/** Writes the requested document to the cache directory, under the name that the user sees. */
export function createExportFile(
  services: Services,
  records: Records,
  request: ExportRequest,
  onProgress?: (progress: ExportProgress) => void,
): Promise<ExportFile> {
  const context: ExportContext = {
    services,
    records,
    date: services.clock.now(),
    paperSize: getPaperSize(services.locale.getRegionCode()),
    startStep: async (message, fraction) => {
      if (!onProgress) return;
      onProgress({ message, fraction });
      await waitForRender();
    },
  };
  switch (request.format) {
    case 'pdf':
      return createPdf(context, request.projectId, request);
    case 'workbook':
      return createProjectWorkbook(context, request.projectId);
    case 'labels':
      return createLabelList(context, request.projectId);
    case 'groupWorkbook':
      return createGroupWorkbook(context, request.groupId, request.includeArchived);
  }
}
