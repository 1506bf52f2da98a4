import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import moment from 'moment';

import { CHAIN_MARGIN_MINUTES, listOpenChainRanges } from '../../domain/back-to-back';
import { compareByStart, type DateRange, isOpenOrInRange } from '../../domain/date-range';
import { isJobOfWorker } from '../../domain/day-schedule';
import { isVisitItem, type VisitItem } from '../../domain/outbox-item';
import { type ProjectedJob, projectJob } from '../../domain/outbox-projection';
import type { Job } from '../../services/api/generated/types.gen';
import { getDayRange } from '../../services/format/calendar';
import { selectOutboxItems } from '../outbox/outbox-selectors';
import type { RootState } from '../root-state';
import { selectProfile, selectUserId } from '../session/session-selectors';

/** Today and the next seven days. */
export const SCHEDULE_DAY_COUNT = 8;

/** The margin keeps both jobs of a back-to-back pair that began before midnight. */
export const selectScheduleRange = createSelector(
  [(state: RootState) => state.sync.today],
  (today): DateRange => {
    const { from, to } = getDayRange(today, SCHEDULE_DAY_COUNT);
    return { from: moment(from).subtract(CHAIN_MARGIN_MINUTES, 'minutes').toISOString(), to };
  },
);

export const selectVisitItems = createSelector([selectOutboxItems], items =>
  items.filter(isVisitItem),
);

// The items are separate arguments, so that a job keeps its identity until one of them changes.
const projectJobMemoized = weakMapMemoize(
  (job: Job, authorId: string, authorName: string, ...items: VisitItem[]) =>
    projectJob(job, items, { id: authorId, display_name: authorName }),
);

const selectProjectedJobs = createSelector(
  [(state: RootState) => state.jobs.byId, selectVisitItems, selectProfile],
  (jobsById, items, profile): ProjectedJob[] =>
    profile === null
      ? []
      : Object.values(jobsById).map(job => {
          const jobItems = items.filter(item => item.job_id === job.id);
          return projectJobMemoized(job, profile.id, profile.display_name, ...jobItems);
        }),
);

export function selectJob(state: RootState, jobId: string): ProjectedJob | undefined {
  return selectProjectedJobs(state).find(job => job.id === jobId);
}

/** The worker's jobs in the schedule range and around an open visit of any date, by start time. */
export const selectScheduleJobs = createSelector(
  [selectProjectedJobs, selectScheduleRange, selectUserId],
  (jobs, scheduleRange, userId) => {
    const ranges = [scheduleRange, ...listOpenChainRanges(jobs, scheduleRange)];
    return jobs
      .filter(job => isJobOfWorker(job, userId))
      .filter(job => ranges.some(range => isOpenOrInRange(job, range)))
      .sort(compareByStart);
  },
);
