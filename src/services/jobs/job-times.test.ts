import { getScheduledMinutes } from '../../domain/job-booking';
import {
  alignWeekdays,
  getDefaultInterval,
  shiftEndTime,
  toJobInterval,
  toLocalJobTimes,
} from './job-times';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

function buildTimes(startTime: string, endTime: string) {
  return { date: FRIDAY, start_time: startTime, end_time: endTime };
}

it('puts an end before the start on the next local day', () => {
  expect(toJobInterval(buildTimes('22:00', '06:00'))).toEqual({
    scheduled_start: new Date(2027, 0, 8, 22).toISOString(),
    scheduled_end: new Date(2027, 0, 9, 6).toISOString(),
  });
});

it('reads equal times as zero minutes, not as a day', () => {
  expect(getScheduledMinutes(toJobInterval(buildTimes('09:00', '09:00')))).toBe(0);
});

it('defaults to the first hour of tomorrow just before midnight', () => {
  const interval = getDefaultInterval(new Date(2027, 0, 8, 23, 20).getTime());

  expect(toLocalJobTimes(interval)).toEqual({
    date: SATURDAY,
    start_time: '00:00',
    end_time: '01:00',
  });
});

describe('shiftEndTime', () => {
  it('keeps the duration', () => {
    expect(shiftEndTime(buildTimes('09:00', '10:30'), '23:00')).toBe('00:30');
  });

  it('keeps the end when the duration is invalid', () => {
    expect(shiftEndTime(buildTimes('10:00', '06:00'), '22:00')).toBe('06:00');
  });
});

describe('alignWeekdays', () => {
  it("replaces the old date's weekday", () => {
    expect(alignWeekdays([0, 4], FRIDAY, SATURDAY)).toEqual([0, 5]);
  });

  it('keeps weekdays that already include the new date', () => {
    expect(alignWeekdays([4, 5], FRIDAY, SATURDAY)).toEqual([4, 5]);
  });

  it('adds no weekday for an unchanged date', () => {
    expect(alignWeekdays([0], FRIDAY, FRIDAY)).toEqual([0]);
  });
});
