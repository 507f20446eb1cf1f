import { nanoid } from 'nanoid';

// Files are in the origin private file system. public/fileServer.js serves them at these URIs.

function getRootUri(): string {
  return `${location.origin}/device/`;
}

export function getDocumentDirectoryUri(): string {
  return `${getRootUri()}documents/`;
}

export function getCacheDirectoryUri(): string {
  return `${getRootUri()}cache/`;
}

/** Resolves when the service worker answers this page's requests for file URIs. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/fileServer.js');
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}

/** Decodes percent escapes, as the phone does. A percent sign that starts no escape is kept. */
function decodeName(name: string): string {
  return name.replace(/(%[0-9a-f]{2})+/gi, decodeURIComponent);
}

/** Resolves to the directory that holds the file or directory at `uri`, and the entry's name. */
export async function resolveEntry(uri: string, options?: FileSystemGetDirectoryOptions) {
  if (!uri.startsWith(getRootUri())) throw new Error(`uri ${uri} is outside ${getRootUri()}`);
  const names = uri.slice(getRootUri().length).split('/').filter(Boolean).map(decodeName);
  const name = names.pop() ?? '';
  let parent = await navigator.storage.getDirectory();
  for (const parentName of names) parent = await parent.getDirectoryHandle(parentName, options);
  return { parent, name };
}

export async function readFile(uri: string): Promise<File> {
  const { parent, name } = await resolveEntry(uri);
  return (await parent.getFileHandle(name)).getFile();
}

export async function openWritable(uri: string): Promise<FileSystemWritableFileStream> {
  const { parent, name } = await resolveEntry(uri, { create: true });
  return (await parent.getFileHandle(name, { create: true })).createWritable();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const writable = await openWritable(uri);
  await writable.write(blob);
  await writable.close();
}

/** Resolves to the URI of the new file. `extension` is empty or starts with a period. */
export async function writeCacheFile(blob: Blob, extension: string): Promise<string> {
  const uri = getCacheDirectoryUri() + nanoid() + extension;
  await writeBlob(uri, blob);
  return uri;
}
