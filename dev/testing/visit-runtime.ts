import {
  type CompletionDraft,
  EMPTY_COMPLETION_DRAFT,
  getCompletionDraftKey,
} from '../../src/domain/completion-draft';
import { saveDraft } from '../../src/redux/drafts/draft-thunks';
import { selectOutboxItems } from '../../src/redux/outbox/outbox-selectors';
import type { Job } from '../../src/services/api/generated/types.gen';
import { setAirplaneMode, startTestRuntime } from './test-runtime';
import { getTimeMs } from './visit-builders';

/** Starts fake timers at `clockTime`, loads `jobs`, and goes offline so that writes stay queued. */
export async function startOfflineRuntime(clockTime: string, jobs: Job[]) {
  jest.useFakeTimers({ now: getTimeMs(clockTime) });
  const runtime = await startTestRuntime({ jobs });
  await setAirplaneMode(runtime, true);

  return {
    ...runtime,
    getPayloads: () => selectOutboxItems(runtime.store.getState()).map(item => item.payload),
    saveCompletionDraft: (job: Job, changes: Partial<CompletionDraft>) =>
      runtime.store.dispatch(
        saveDraft(getCompletionDraftKey(job.id), { ...EMPTY_COMPLETION_DRAFT, ...changes }),
      ),
  };
}
