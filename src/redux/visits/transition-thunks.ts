import { getTransitionTiming } from '../../domain/back-to-back';
import { getCompletionDraftKey } from '../../domain/completion-draft';
import type { LocationFix } from '../../domain/coordinates';
import { isFreshFix } from '../../domain/location-outcome';
import { createDraftResultItems, createTransitionItems } from '../../domain/visit-items';
import { waitForDelay } from '../../services/concurrency/delay';
import { readLocation } from '../../services/location/read-location';
import type { AppThunk } from '../app-thunk';
import { saveDraft } from '../drafts/draft-thunks';
import { refetchJobs } from '../jobs/job-thunks';
import { enqueueOutboxItems } from '../outbox/outbox-thunks';
import { selectCompletionDraft, selectTimedTransition } from './visit-selectors';
import type { RecordedEvent } from './visit-thunks';

const REFETCH_TIMEOUT_MS = 2000;

export interface TransitionOptions {
  fix?: LocationFix | null;
  /** The worker has answered that they stayed for the next job. */
  isConfirmed?: boolean;
}

/**
 * Refetches the schedule, since the next job may have been cancelled while the phone was locked.
 * Resolves with a fix only if the timed transition is on time.
 */
export function prepareTimedTransition(): AppThunk<Promise<LocationFix | null>> {
  return async (dispatch, getState, { device }) => {
    const transition = selectTimedTransition(getState());
    const isOnTime = transition && getTransitionTiming(transition, Date.now()) === 'on_time';
    const isForeground = device.appLifecycle.getState() !== 'background';
    const [reading] = await Promise.all([
      isOnTime && isForeground
        ? readLocation(device.locationProvider, { allowSystemDialog: false })
        : null,
      Promise.race([dispatch(refetchJobs()), waitForDelay(REFETCH_TIMEOUT_MS)]),
    ]);
    return reading?.fix ?? null;
  };
}

/**
 * Records the timed transition out of `jobId` at that job's scheduled end. Returns null if it is
 * not due, no longer applies or still needs confirmation. Throws when the storage write fails.
 */
export function recordTimedTransition(
  jobId: string,
  { fix = null, isConfirmed = false }: TransitionOptions,
): AppThunk<Required<RecordedEvent> | null> {
  return (dispatch, getState) => {
    const transition = selectTimedTransition(getState());
    if (transition?.job.id !== jobId) {
      return null;
    }
    const timing = getTransitionTiming(transition, Date.now());
    if (timing === 'not_due' || (timing === 'needs_confirmation' && !isConfirmed)) {
      return null;
    }
    const { job, nextJob } = transition;
    const occurredAt = job.scheduled_end;
    const evidence = { fix: fix && isFreshFix(fix, Date.parse(occurredAt)) ? fix : null };
    const draft = selectCompletionDraft(getState(), jobId);
    const resultItems = createDraftResultItems(job, draft, new Date().toISOString());

    dispatch(
      enqueueOutboxItems([
        ...resultItems,
        ...createTransitionItems(transition, evidence, occurredAt),
      ]),
    );
    // A note cannot be edited once it is sent, so an unfinished one stays in the draft.
    dispatch(saveDraft(getCompletionDraftKey(jobId), { ...draft, resultsByTaskId: {} }));
    return { occurredAt, nextJob };
  };
}
