import { v4 as createUuid } from 'uuid';

import type { Timesheet, TimesheetVisit } from '../../src/services/api/generated/types.gen';
import { getTimestamp } from './visit-builders';

export function buildTimesheet(overrides: Partial<Timesheet> = {}): Timesheet {
  return {
    worker_id: createUuid(),
    worker_name: 'Maya Okafor',
    verified_minutes: 56,
    verified_count: 1,
    unresolved_minutes: 0,
    unresolved_count: 0,
    ...overrides,
  };
}

export function buildTimesheetVisit(overrides: Partial<TimesheetVisit> = {}): TimesheetVisit {
  return {
    job_id: createUuid(),
    client_name: 'Margaret Hale',
    scheduled_start: getTimestamp('09:00'),
    started_at: getTimestamp('09:02'),
    ended_at: getTimestamp('09:58'),
    minutes: 56,
    state: 'verified',
    is_corrected: false,
    ...overrides,
  };
}
