import { locale } from '../../../services/device/locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'CA' }, { regionCode: 'FR' }],
}));

test('returns the region of the preferred locale', () => {
  expect(locale.getRegionCode()).toBe('CA');
});
