import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useEventSelection } from './useEventSelection';

function startSelection({ isFocused }: { isFocused: boolean }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  const navigation = { isFocused: () => isFocused, addListener: () => jest.fn() };
  const { result } = renderHook(() => useEventSelection([{ id: 'event' }]), {
    wrapper: props => <NavigationContext {...props} value={navigation as never} />,
  });
  act(() => result.current.selectAll());
  return { result, addBackListener };
}

it("ends the selection on Android's back button", () => {
  const { result, addBackListener } = startSelection({ isFocused: true });

  act(() => {
    addBackListener.mock.lastCall?.[1]({} as never);
  });

  expect(result.current.isActive).toBe(false);
});

it('leaves the back button to another screen that has the focus', () => {
  const { addBackListener } = startSelection({ isFocused: false });

  expect(addBackListener).not.toHaveBeenCalled();
});
