import { matchesSearch } from './text-search';

it.each([
  [' ZOE ', true],
  ['müller', true],
  ['zoo', false],
])('matches "Zoë Muller" against %p: %s', (searchText, expectedResult) => {
  expect(matchesSearch('Zoë Muller', searchText)).toBe(expectedResult);
});
