import { v4 as createUuid } from 'uuid';

import {
  countAttachments,
  createPhotoItem,
  createSignatureItem,
  type PhotoDraft,
  photoDraftSchema,
} from '../../domain/attachments';
import type { Stroke } from '../../domain/signature';
import type { AppThunk } from '../app-thunk';
import { readDraft, removeDraft, saveDraft } from '../drafts/draft-thunks';
import { selectJob } from '../jobs/job-selectors';
import { enqueueOutboxItems } from '../outbox/outbox-thunks';
import { selectUserId } from '../session/session-selectors';

// A user has at most one photo draft: its review precedes the next photo.
const PHOTO_DRAFT_KEY = 'photo';

export function readPhotoDraft(): AppThunk<PhotoDraft | undefined> {
  return readDraft(PHOTO_DRAFT_KEY, photoDraftSchema);
}

export function savePhotoDraft(jobId: string, jpegBase64: string): AppThunk<PhotoDraft> {
  return dispatch => {
    const draft = {
      id: createUuid(),
      job_id: jobId,
      occurred_at: new Date().toISOString(),
      content_base64: jpegBase64,
    };
    dispatch(saveDraft(PHOTO_DRAFT_KEY, draft));
    return draft;
  };
}

export function removePhotoDraft(): AppThunk {
  return removeDraft(PHOTO_DRAFT_KEY);
}

/** Moves the draft to the outbox. Throws, with the draft kept, when the storage write fails. */
export function recordPhotoDraft(): AppThunk {
  return dispatch => {
    const draft = dispatch(readPhotoDraft());
    if (draft === undefined) {
      return;
    }
    const { content_base64, ...payload } = draft;
    dispatch(enqueueOutboxItems([createPhotoItem(payload)], { [draft.id]: { content_base64 } }));
    dispatch(removePhotoDraft());
  };
}

/** Records nothing if the user has already added a signature. Throws when the write fails. */
export function recordSignature(jobId: string, signerName: string, strokes: Stroke[]): AppThunk {
  return (dispatch, getState) => {
    const job = selectJob(getState(), jobId);
    const userId = selectUserId(getState());
    if (job && userId && countAttachments(job, userId, 'signature') > 0) {
      return;
    }
    const item = createSignatureItem({
      id: createUuid(),
      job_id: jobId,
      occurred_at: new Date().toISOString(),
      signer_name: signerName.trim(),
    });
    dispatch(enqueueOutboxItems([item], { [item.id]: { strokes } }));
  };
}
