// Checks that the bundles from `npm run build:bundles` hold no development or test code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLES_DIRECTORY = path.join(__dirname, '../../dist/_expo/static/js');
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|test)\//;

/** Each path is relative to the repository root, and starts with a slash. */
function listSources(platform: string): string[] {
  const directory = path.join(BUNDLES_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const json = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(json) as { sources: string[] }).sources;
    });
}

for (const platform of ['android', 'ios']) {
  const sources = listSources(platform);
  // Without this, a change in the format of the paths would pass the check below.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source maps do not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
