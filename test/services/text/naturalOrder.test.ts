import fc from 'fast-check';

import { compareKeys, getNaturalSortKey, sortByKey } from '../../../services/text/naturalOrder';

test.each([
  ['a number by its value', ['C-2', 'C-10', 'C-100']],
  ['every run of digits', ['1A-A2', '1A-A10', '1A-B1', '2A-A1', '10A-A1']],
  ['without regard to case', ['annex', 'Basement', 'cafeteria']],
  ['padded and unpadded numbers together', ['A0', 'A01', 'A1', 'A002', 'A3']],
  ['a prefix before the longer text', ['A', 'A1', 'A1B', 'AB']],
])('sorts %s', (_, expectedTexts) => {
  expect(sortByKey([...expectedTexts].reverse(), getNaturalSortKey)).toEqual(expectedTexts);
});

test('orders any two numbers of up to 30 digits by value', () => {
  const numberArbitrary = fc.bigInt({ min: 0n, max: 10n ** 30n - 1n });
  const property = fc.property(numberArbitrary, numberArbitrary, (left, right) => {
    const order = compareKeys(getNaturalSortKey(`C-${left}`), getNaturalSortKey(`C-${right}`));
    expect(order).toBe(Math.sign(Number(left - right)));
  });
  fc.assert(property, { seed: 568 });
});
