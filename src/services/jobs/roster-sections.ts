import { compareByStart, type DateRange, intersectsRange } from '../../domain/date-range';
import { getScheduledMinutes } from '../../domain/job-booking';
import type { JobSummary } from '../api/generated/types.gen';
import { getDayRange, getWeekStart, listDays } from '../format/calendar';

export const PERIOD_DAY_COUNTS = { day: 1, week: 7 };

export type RosterPeriod = keyof typeof PERIOD_DAY_COUNTS;

/** An empty `workerId` or `clientId` matches all. */
export interface RosterFilter {
  date: string;
  period: RosterPeriod;
  workerId: string;
  clientId: string;
}

/** The jobs of one day, and of one worker where `workerId` is not empty. */
export interface RosterSection {
  key: string;
  date: string;
  workerId: string;
  /** Set when the sections are by worker. */
  workerName?: string;
  data: JobSummary[];
}

export function canShowWeek({ workerId, clientId }: RosterFilter): boolean {
  return workerId !== '' || clientId !== '';
}

export function getFirstDate({ date, period }: RosterFilter): string {
  return period === 'week' ? getWeekStart(date) : date;
}

export function getRosterRange(filter: RosterFilter): DateRange {
  return getDayRange(getFirstDate(filter), PERIOD_DAY_COUNTS[filter.period]);
}

function groupJobsByWorker(jobs: JobSummary[], date: string): RosterSection[] {
  const sections = new Map<string, Required<RosterSection>>();
  for (const job of jobs) {
    const { worker_id: workerId, worker_name: workerName } = job;
    const section = sections.get(workerId) ?? {
      key: workerId,
      date,
      workerId,
      workerName,
      data: [],
    };
    section.data.push(job);
    sections.set(workerId, section);
  }
  const collator = new Intl.Collator();
  return [...sections.values()].sort((first, second) =>
    collator.compare(first.workerName, second.workerName),
  );
}

function groupJobsByDay(jobs: JobSummary[], filter: RosterFilter): RosterSection[] {
  return listDays(getFirstDate(filter), PERIOD_DAY_COUNTS.week).map(date => {
    const range = getDayRange(date);
    const data = jobs.filter(job => intersectsRange(job, range));
    return { key: date, date, workerId: filter.workerId, data };
  });
}

/** Groups a day by worker and a week by day. Returns no sections when `jobs` is empty. */
export function buildRosterSections(jobs: JobSummary[], filter: RosterFilter): RosterSection[] {
  if (jobs.length === 0) {
    return [];
  }
  const sortedJobs = [...jobs].sort(compareByStart);
  return filter.period === 'day'
    ? groupJobsByWorker(sortedJobs, filter.date)
    : groupJobsByDay(sortedJobs, filter);
}

/** Cancelled jobs are listed, but do not count. */
export function sumBookedJobs(jobs: JobSummary[]): { jobCount: number; minutes: number } {
  const bookedJobs = jobs.filter(job => job.status !== 'cancelled');
  return {
    jobCount: bookedJobs.length,
    minutes: bookedJobs.reduce((sum, job) => sum + getScheduledMinutes(job), 0),
  };
}
