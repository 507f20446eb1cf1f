import type { Printer, Sharing } from '../../services/device/types';
import { readFile, writeCacheFile } from './originFiles';

/** A page cannot create a PDF, so the file holds the HTML, which also opens in a new tab. */
export const printer: Printer = {
  async printToFile({ html }) {
    const blob = new Blob([html], { type: 'text/html;charset=utf-8' });
    window.open(URL.createObjectURL(blob));
    return writeCacheFile(blob, '.pdf');
  },
};

export const sharing: Sharing = {
  async shareFile(uri, mimeType) {
    const file = await readFile(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    // Each PDF comes from `printer`, and so holds HTML.
    link.download = mimeType === 'application/pdf' ? `${file.name}.html` : file.name;
    link.click();
  },
};
