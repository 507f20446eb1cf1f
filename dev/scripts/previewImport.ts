import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { assertFileSize } from '../../services/import/reading/readSheets';
import { importWithDefaults } from './importWithDefaults';

async function printImport(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run -s preview-import -- FILE');
  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', fileArgument);
  assertFileSize((await stat(filePath)).size);
  console.log(JSON.stringify(await importWithDefaults(await readFile(filePath)), null, 2));
}

printImport(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
