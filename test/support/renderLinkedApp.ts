import { createMediaFileSystem, LINKED_RECORDS } from './archives';
import { renderApp } from './renderApp';

export function renderLinkedApp(initialUrl: string) {
  const fileSystem = createMediaFileSystem(LINKED_RECORDS);
  return renderApp({ records: LINKED_RECORDS, services: { fileSystem }, initialUrl });
}
