import type { Printer } from '../../device/types';
import { UserError } from '../../models/errors';
import type { PaperSize } from '../paperSize';
import type { ReportHtml } from './renderReportHtml';

const BASE_TIMEOUT_MS = 45_000;
const TIMEOUT_MS_PER_PAGE = 500;

const FAILURE_MESSAGE = 'The phone could not print the PDF. Check its free storage, then retry.';
const TIMEOUT_MESSAGE =
  'The phone took too long to print the PDF. Retry, or leave out the photos or the drop list.';

/** Resolves to the URI of the PDF. Rejects with a `UserError` when the printer fails or hangs. */
export function printPdf(
  printer: Printer,
  { html, pageCount }: ReportHtml,
  { width, height }: PaperSize,
): Promise<string> {
  const printing = printer.printToFile({ html, pageWidth: width, pageHeight: height });
  return new Promise((resolve, reject) => {
    const timeoutMs = BASE_TIMEOUT_MS + pageCount * TIMEOUT_MS_PER_PAGE;
    const timer = setTimeout(() => reject(new UserError(TIMEOUT_MESSAGE)), timeoutMs);
    printing
      .finally(() => clearTimeout(timer))
      .then(resolve, (cause: unknown) => reject(new UserError(FAILURE_MESSAGE, { cause })));
  });
}
