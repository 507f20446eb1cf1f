import { getLocales } from 'expo-localization';

import type { Locale } from './types';

export const locale: Locale = {
  getRegionCode: () => getLocales()[0].regionCode,
};
