import { shareAsync } from 'expo-sharing';

import type { Sharing } from './types';

export const sharing: Sharing = {
  // Android offers apps by `mimeType`, and iOS by the extension in `uri`.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
