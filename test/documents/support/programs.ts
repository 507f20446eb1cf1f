import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { test } from '@playwright/test';

const runProgram = promisify(execFile);
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Keeps `bytes` with the results of the current test, and resolves to the file's path. */
async function saveOutput(fileName: string, bytes: Uint8Array): Promise<string> {
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, bytes);
  return filePath;
}

/** Opens the workbook in LibreOffice and saves it as `format`. */
export async function convertWithLibreOffice(
  workbookBytes: Uint8Array,
  format: 'xlsx' | 'pdf',
): Promise<Buffer> {
  const inputPath = await saveOutput('workbook.xlsx', workbookBytes);
  const outputDirectory = test.info().outputPath('converted');
  // Two instances cannot share a profile.
  const profileUrl = pathToFileURL(test.info().outputPath('profile'));
  await runProgram('soffice', [
    `-env:UserInstallation=${profileUrl.href}`,
    ...['--headless', '--convert-to', format, '--outdir', outputDirectory, inputPath],
  ]);
  return readFile(path.join(outputDirectory, `workbook.${format}`));
}

/** Resolves to the text of each page, as Poppler extracts it. */
export async function readPdfPages(pdfBytes: Uint8Array): Promise<string[]> {
  const pdfPath = await saveOutput('document.pdf', pdfBytes);
  const { stdout } = await runProgram('pdftotext', ['-layout', pdfPath, '-'], {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout.split('\f').slice(0, -1);
}
