import fc from 'fast-check';

import {
  decodeExportedValues,
  encodeExportedValues,
} from '../../../services/reports/workbookLayout';

const text = fc.string({
  unit: fc.constantFrom('a', ',', '"', '\\', '\n', '\u0001', '\uffff', '_x0041_', '🔌', 'No IDF'),
});
const exportedValues = fc.record({
  idfName: fc.option(text),
  dropTypeName: fc.option(text),
  location: text,
  cableIds: fc.array(text, { minLength: 1, maxLength: 4 }),
  roughPulled: fc.boolean(),
  terminated: fc.boolean(),
  tested: fc.boolean(),
  patched: fc.boolean(),
  completeOverride: fc.boolean(),
  attention: fc.boolean(),
});

test('decoding returns exactly the values that were encoded', () => {
  fc.assert(
    fc.property(exportedValues, (values) => {
      expect(decodeExportedValues(encodeExportedValues(values))).toEqual(values);
    }),
    { seed: 1 },
  );
});

test('encoded values hold nothing that a spreadsheet program rewrites', () => {
  fc.assert(
    fc.property(exportedValues, (values) => {
      expect(encodeExportedValues(values)).not.toMatch(/[\u0000-\u001f\uffff]|_x/);
    }),
    { seed: 1 },
  );
});

test.each([
  '',
  'Yes',
  '{}',
  '[null,null,"","000000"]',
  '[null,null,"","00002","A1"]',
  '[1,null,"","000000","A1"]',
  '[null,null,"","000000",7]',
])('decoding the malformed text %j gives null', (cellText) => {
  expect(decodeExportedValues(cellText)).toBeNull();
});
