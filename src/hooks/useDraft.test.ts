import { act } from '@testing-library/react-native';
import { z } from 'zod';

import { renderHookWithStore } from '../../dev/testing/render-with-store';
import { saveDraft } from '../redux/drafts/draft-thunks';
import { useDraft, useTextDraft } from './useDraft';

const countSchema = z.number();
const useNoteDraft = () => useTextDraft('note');
const useCountDraft = () => useDraft('count', countSchema, 0);

it.each([
  ['restores a draft', false, 'Half written'],
  ['does not restore a cleared draft', true, ''],
])('%s after a restart', async (_name, isCleared, expectedText) => {
  const { result, device, server, unmount, stop } = await renderHookWithStore(useNoteDraft);
  const [, setText, clearText] = result.current;
  act(() => setText('Half written'));
  if (isCleared) {
    act(clearText);
  }
  unmount();
  stop();

  const restarted = await renderHookWithStore(useNoteDraft, { profile: null, device, server });

  expect(restarted.result.current[0]).toBe(expectedText);
});

it('applies two functional updates made before a render', async () => {
  const { result } = await renderHookWithStore(useCountDraft);
  const [, setCount] = result.current;

  act(() => {
    setCount(count => count + 1);
    setCount(count => count + 1);
  });

  expect(result.current[0]).toBe(2);
});

it('returns the default for a stored value of another shape', async () => {
  const { result, store } = await renderHookWithStore(useCountDraft);

  act(() => store.dispatch(saveDraft('count', 'text')));

  expect(result.current[0]).toBe(0);
});

it('keeps typed text when storage is full', async () => {
  const { result, device } = await renderHookWithStore(useNoteDraft);
  const [, setText] = result.current;

  device.controls.setState({ isStorageFull: true });
  act(() => setText('Half written'));
  device.controls.setState({ isStorageFull: false });

  expect(result.current[0]).toBe('Half written');
});
