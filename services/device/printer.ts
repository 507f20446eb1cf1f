import { printToFileAsync } from 'expo-print';

import type { Printer } from './types';

export const printer: Printer = {
  printToFile: async ({ html, pageWidth, pageHeight }) => {
    const { uri } = await printToFileAsync({
      html,
      // Android takes whole points.
      width: Math.round(pageWidth),
      height: Math.round(pageHeight),
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Otherwise Android scales the text by the phone's font size, and pages overflow.
      textZoom: 100,
    });
    return uri;
  },
};
