import { findDropIndex, moveItem } from './list-order';

it.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [1, 1, 'abc'],
])('moveItem from index %i to %i gives %s', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
});

it.each([
  [50, 1],
  [51, 2],
  [126, 3],
  [900, 3],
  [-25, 1],
  [-26, 0],
])('findDropIndex for an offset of %i is %i', (offset, expected) => {
  expect(findDropIndex([50, 50, 100, 50], 1, offset)).toBe(expected);
});
