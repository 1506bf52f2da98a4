import { createFormatters } from './formatters';

// Timestamps without an offset are local, so the expected text holds in any time zone.
const NOW = '2027-01-08T09:37';

function buildFormatters({ uses24HourClock = false, usesMetricSystem = true } = {}) {
  return createFormatters({
    getTimeZone: () => 'Australia/Melbourne',
    uses24HourClock: () => uses24HourClock,
    usesMetricSystem: () => usesMetricSystem,
  });
}

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

it.each([
  ['2027-01-08T09:00', '2027-01-08T10:00', '9:00 – 10:00 am'],
  ['2027-01-08T11:30', '2027-01-08T12:00', '11:30 am – 12:00 pm'],
  ['2027-01-08T22:00', '2027-01-09T06:00', '10:00 pm – 6:00 am next day'],
  ['2027-01-08T09:00', '2027-01-11T09:30', '9:00 am – Mon 11 Jan, 9:30 am'],
])('formats the range from %s to %s as "%s"', (start, end, expected) => {
  expect(normalizeSpaces(buildFormatters().formatTimeRange(start, end))).toBe(expected);
});

it('follows the 24-hour setting', () => {
  const { formatTimeRange } = buildFormatters({ uses24HourClock: true });

  expect(normalizeSpaces(formatTimeRange('2027-01-08T13:00', '2027-01-08T14:30'))).toBe(
    '13:00 – 14:30',
  );
});

it.each([
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09T00:00', 'Tomorrow'],
  ['2027-01-11', 'Mon 11 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('formats the day of %s as "%s"', (date, expected) => {
  expect(normalizeSpaces(buildFormatters().formatRelativeDay(date, NOW))).toBe(expected);
});

it.each([
  ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2027-01-08', '2027-01-08', 'Fri 8 Jan'],
])('formats the days from %s to %s as "%s"', (firstDate, lastDate, expected) => {
  expect(normalizeSpaces(buildFormatters().formatDayRange(firstDate, lastDate))).toBe(expected);
});

it.each([
  ['2027-01-08T09:38', 'Just now'],
  ['2027-01-08T09:32', '5 min ago'],
  ['2027-01-07T16:32', 'Yesterday, 4:32 pm'],
])('formats the time since %s as "%s"', (date, expected) => {
  expect(normalizeSpaces(buildFormatters().formatTimeAgo(date, NOW))).toBe(expected);
});

it.each([
  [-3, '0 min'],
  [23, '23 min'],
  [59.6, '1 h'],
  [1575, '26 h 15 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(normalizeSpaces(buildFormatters().formatDuration(minutes))).toBe(expected);
});

it.each([
  [0, '0 m'],
  [999.6, '1 km'],
  [4620, '4.6 km'],
  [713_400, '713 km'],
])('formats %d m in metric units as "%s"', (distanceM, expected) => {
  expect(normalizeSpaces(buildFormatters().formatDistance(distanceM))).toBe(expected);
});

it.each([
  [40, '131 ft'],
  [900, '0.6 mi'],
])('formats %d m in imperial units as "%s"', (distanceM, expected) => {
  expect(
    normalizeSpaces(buildFormatters({ usesMetricSystem: false }).formatDistance(distanceM)),
  ).toBe(expected);
});

it.each([
  [0, 'Mon'],
  [6, 'Sun'],
])('formats weekday %d as "%s"', (weekdayIndex, expected) => {
  expect(normalizeSpaces(buildFormatters().formatWeekday(weekdayIndex))).toBe(expected);
});

it.each([
  ['time', buildFormatters().formatTime(NOW)],
  ['day and month', buildFormatters().formatDay(NOW, 'dayAndMonth')],
  ['duration', buildFormatters().formatDuration(23)],
  ['distance', buildFormatters().formatDistance(900)],
])('joins the parts of a %s with a no-break space', (_name, text) => {
  expect(text).toMatch(/^\S+\u00a0\S+$/);
});
