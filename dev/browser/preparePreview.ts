import { clear } from 'idb-keyval';

import type { Services } from '../../services/device/types';
import { DATA_SETS } from '../sampleData/dataSets';
import { seedEmptyStorage } from '../seedEmptyStorage';
import { createBrowserServices } from './createBrowserServices';
import { FAULTS } from './faults';
import { suppressClickAfterLongPress } from './longPress';
import { startFileServer } from './originFiles';

/** Returns the member of `options` that the query parameter `name` selects, if it is present. */
function getParameterOption<Option>(url: URL, name: string, options: Record<string, Option>) {
  const value = url.searchParams.get(name);
  if (value === null) return undefined;
  if (Object.hasOwn(options, value)) return options[value];
  throw new Error(`?${name} must be one of ${Object.keys(options).join(', ')}, received ${value}`);
}

async function eraseData({ fileSystem }: Services): Promise<void> {
  await clear();
  await fileSystem.removeDirectory(fileSystem.documentDirectoryUri);
  await fileSystem.removeDirectory(fileSystem.cacheDirectoryUri);
}

/** Applies the `data` and `fault` query parameters, and resolves to the browser's stand-ins. */
export async function preparePreview(): Promise<Services> {
  const url = new URL(location.href);
  const buildRecords = getParameterOption(url, 'data', DATA_SETS);
  const createFault = getParameterOption(url, 'fault', FAULTS);
  const services = createBrowserServices();
  suppressClickAfterLongPress();

  if (buildRecords) await eraseData(services);
  await Promise.all([
    startFileServer(),
    seedEmptyStorage(services, buildRecords ?? DATA_SETS.sample),
  ]);
  url.searchParams.delete('data');
  history.replaceState(history.state, '', url);

  return { ...services, ...createFault?.(services) };
}
