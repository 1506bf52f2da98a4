import {
  addDays,
  getDayRange,
  getWeekStart,
  listDays,
  toCalendarDate,
  toClockTime,
  toLocalDate,
} from './calendar';

it.each([0, 23])('uses the local date at hour %d', hour => {
  expect(toCalendarDate(new Date(2027, 0, 8, hour, 30).toISOString())).toBe('2027-01-08');
});

it('converts a date and a clock time to a local instant and back', () => {
  const date = toLocalDate('2027-01-08', '17:05');

  expect(date).toEqual(new Date(2027, 0, 8, 17, 5));
  expect(toClockTime(date)).toBe('17:05');
});

it('subtracts days across a year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

it('lists consecutive days', () => {
  expect(listDays('2027-02-27', 3)).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});

it('puts Sunday in the week of the preceding Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

it('bounds a day range by local midnights', () => {
  expect(getDayRange(new Date(2027, 3, 3, 15), 2)).toEqual({
    from: new Date(2027, 3, 3).toISOString(),
    to: new Date(2027, 3, 5).toISOString(),
  });
});
