import { createSelector } from '@reduxjs/toolkit';

import { compareByStart, isOpenOrInRange } from '../../domain/date-range';
import { getDayRange } from '../../services/format/calendar';
import type { RootState } from '../root-state';

/** Today's jobs and all open visits, by start time. An unchanged row keeps its identity. */
export const selectTodayJobSummaries = createSelector(
  [(state: RootState) => state.jobSummaries.byId, (state: RootState) => state.sync.today],
  (summariesById, today) => {
    const range = getDayRange(today);
    return Object.values(summariesById)
      .filter(summary => isOpenOrInRange(summary, range))
      .sort(compareByStart);
  },
);
