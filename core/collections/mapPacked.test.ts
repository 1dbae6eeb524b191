import { mapPacked } from './mapPacked';

test('converts each item with its index, in order', () => {
  expect(mapPacked(['A', 'B'], (item, index) => item + index)).toEqual([
    'A0',
    'B1',
  ]);
});
