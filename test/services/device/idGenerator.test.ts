import { getRandomValues } from 'expo-crypto';

import { createRandomIdGenerator } from '../../../services/device/idGenerator';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.fn((buffer: Uint8Array) => crypto.getRandomValues(buffer)),
}));

const generateIds = () => Array.from({ length: 20_000 }, createRandomIdGenerator());

beforeEach(() => jest.clearAllMocks());

test('generates distinct IDs of 16 letters and digits', () => {
  expect(new Set(generateIds().filter((id) => /^[0-9A-Za-z]{16}$/.test(id))).size).toBe(20_000);
});

test('makes fewer than one native call per 100 IDs', () => {
  generateIds();
  expect(jest.mocked(getRandomValues).mock.calls.length).toBeLessThan(200);
});
