import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import type { Services } from '../../services/device/types';
import {
  createExportFile,
  DEFAULT_PDF_OPTIONS,
  type ExportRequest,
} from '../../services/reports/exportFiles';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { findChromium } from '../findChromium';
import { printWithChromium } from '../reports/printWithChromium';
import { buildSampleRecords } from '../sampleData/buildSampleRecords';

const projectId = 'northgate';

const REQUESTS_BY_FILE_NAME: Record<string, ExportRequest> = {
  'project.pdf': { format: 'pdf', projectId, ...DEFAULT_PDF_OPTIONS },
  'project.xlsx': { format: 'workbook', projectId },
  'group.xlsx': { format: 'groupWorkbook', groupId: 'district', includeArchived: true },
  'labels.csv': { format: 'labels', projectId },
};

function createScriptServices(): Services {
  const services = createFakeServices();
  return {
    ...services,
    clock: { now: () => new Date() },
    printer: {
      async printToFile(job) {
        const browser = await chromium.launch({ executablePath: findChromium() });
        try {
          const bytes = await printWithChromium(await browser.newPage(), job);
          return services.fileSystem.addCacheFile('pdf', bytes);
        } finally {
          await browser.close();
        }
      },
    },
  };
}

async function generateSampleReports(outputDirectory: string): Promise<void> {
  const services = createScriptServices();
  const records = buildSampleRecords(services.clock.now());
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, request] of Object.entries(REQUESTS_BY_FILE_NAME)) {
    const { uri } = await createExportFile(services, records, request);
    const outputPath = path.join(outputDirectory, fileName);
    await writeFile(outputPath, await services.fileSystem.readBytes(uri));
    console.log(outputPath);
  }
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument === undefined) {
  console.error('Usage: npm run generate-sample-reports -- DIRECTORY');
  process.exitCode = 2;
} else {
  // npm runs a script in the package's directory, and records the caller's in INIT_CWD.
  void generateSampleReports(path.resolve(process.env.INIT_CWD ?? '.', directoryArgument));
}
