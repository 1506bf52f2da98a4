import type { z } from 'zod';

import { parseJson } from '../../services/storage/parse-json';
import type { AppThunk } from '../app-thunk';
import { draftChanged, draftRemoved } from './drafts-slice';

export function readDraft<Value>(
  key: string,
  schema: z.ZodType<Value>,
): AppThunk<Value | undefined> {
  return (_dispatch, getState) => parseJson(getState().drafts[key], schema);
}

/** If storage is full, the draft stays in memory so that typing still works. */
export function saveDraft(key: string, value: unknown): AppThunk {
  return (dispatch, _getState, { device, sessions }) => {
    const session = sessions.findSession();
    if (session === null) {
      return;
    }
    const json = JSON.stringify(value);
    dispatch(draftChanged({ key, json }));
    try {
      session.stores.drafts.setItem(key, json);
    } catch (error) {
      device.crashReporter.reportError(error);
    }
  };
}

export function removeDraft(key: string): AppThunk {
  return (dispatch, _getState, { sessions }) => {
    sessions.findSession()?.stores.drafts.removeItem(key);
    dispatch(draftRemoved(key));
  };
}
