const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** Gives `840 KB`, `12.5 MB` or `4.2 GB`, in the decimal units that the phone's settings show. */
export function formatFileSize(byteCount: number): string {
  let size = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  for (; size >= 1000 && unitIndex < BYTE_UNITS.length - 1; unitIndex++) size /= 1000;
  return `${Number(size.toFixed(size < 100 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}
