import { findPeriodProblem, getPeriodRange, getPresetPeriod, shiftPeriod } from './period';

it.each([
  ['thisWeek', '2026-12-28', '2027-01-03'],
  ['lastWeek', '2026-12-21', '2026-12-27'],
  ['lastTwoWeeks', '2026-12-14', '2026-12-27'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
] as const)('on Sunday 2027-01-03, %s is %s to %s', (preset, fromDate, toDate) => {
  expect(getPresetPeriod(preset, '2027-01-03')).toEqual({ fromDate, toDate });
});

it('ends a range at the local midnight after its last day', () => {
  expect(getPeriodRange({ fromDate: '2027-03-29', toDate: '2027-04-04' })).toEqual({
    from: new Date('2027-03-29T00:00').toISOString(),
    to: new Date('2027-04-05T00:00').toISOString(),
  });
});

it('shifts a calendar month to the adjacent month', () => {
  expect(shiftPeriod({ fromDate: '2027-03-01', toDate: '2027-03-31' }, -1)).toEqual({
    fromDate: '2027-02-01',
    toDate: '2027-02-28',
  });
});

it('shifts any other period by its length', () => {
  expect(shiftPeriod({ fromDate: '2027-01-06', toDate: '2027-01-19' }, 1)).toEqual({
    fromDate: '2027-01-20',
    toDate: '2027-02-02',
  });
});

it.each([
  ['2026-12-31', 'reversed'],
  ['2027-01-01', null],
  ['2027-04-03', null],
  ['2027-04-04', 'too_long'],
])('a period from 2027-01-01 to %s has problem %s', (toDate, expectedProblem) => {
  expect(findPeriodProblem({ fromDate: '2027-01-01', toDate })).toBe(expectedProblem);
});
