import { paginate, type BlockGroup } from '../../../services/reports/pdf/paginate';

function buildGroup(name: string, rowHeights: number[]): BlockGroup {
  return {
    heading: { html: `${name}(`, height: 10 },
    continuedHeading: { html: `${name}+(`, height: 10 },
    rows: rowHeights.map((height, index) => ({ html: `${index + 1}`, height })),
    closingHtml: ')',
  };
}

test('groups that fill the page exactly share it', () => {
  expect(paginate([buildGroup('A', [40]), buildGroup('B', [40])], 100)).toEqual(['A(1)B(1)']);
});

test('a row that does not fit moves whole to the next page, under the continued heading', () => {
  expect(paginate([buildGroup('A', [40, 40, 11])], 100)).toEqual(['A(12)', 'A+(3)']);
});

test('a heading moves to the next page when its first row does not fit', () => {
  expect(paginate([buildGroup('A', [60]), buildGroup('B', [21])], 100)).toEqual(['A(1)', 'B(1)']);
});

test('no groups give no pages', () => {
  expect(paginate([], 100)).toEqual([]);
});
