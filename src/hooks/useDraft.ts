import { type SetStateAction, useCallback, useMemo } from 'react';
import { z } from 'zod';

import { readDraft, removeDraft, saveDraft } from '../redux/drafts/draft-thunks';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { parseJson } from '../services/storage/parse-json';

type Draft<Value> = [
  value: Value,
  setValue: (update: SetStateAction<Value>) => void,
  clearValue: () => void,
];

const textSchema = z.string();

/**
 * Like `useState`, but the value survives a restart and a sign-out, and all callers with the same
 * `key` share it. The value must be small and JSON-serializable. `schema` and `defaultValue` must
 * keep their identity between renders.
 */
export function useDraft<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Draft<Value> {
  const dispatch = useAppDispatch();
  const json = useAppSelector(state => state.drafts[key]);
  const storedValue = useMemo(() => parseJson(json, schema), [json, schema]);

  const setValue = useCallback(
    (update: SetStateAction<Value>) => {
      const newValue =
        update instanceof Function
          ? update(dispatch(readDraft(key, schema)) ?? defaultValue)
          : update;
      dispatch(saveDraft(key, newValue));
    },
    [dispatch, key, schema, defaultValue],
  );
  const clearValue = useCallback(() => dispatch(removeDraft(key)), [dispatch, key]);

  return [storedValue ?? defaultValue, setValue, clearValue];
}

export function useTextDraft(key: string): Draft<string> {
  return useDraft(key, textSchema, '');
}
