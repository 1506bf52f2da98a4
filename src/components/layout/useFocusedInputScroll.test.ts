import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 50;

function buildMeasurableView(frame: { y: number; height: number }) {
  return { measureInWindow: jest.fn(callback => callback(0, frame.y, 390, frame.height)) };
}

function focusInput({ inputY, clearance }: { inputY: number; clearance: number }) {
  const inputFrame = { y: inputY, height: INPUT_HEIGHT };
  const scrollTo = jest.fn();
  const getNativeScrollRef = () => buildMeasurableView({ y: 0, height: VIEWPORT_HEIGHT });
  const scrollRef = { current: { scrollTo, getNativeScrollRef } as never };
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(buildMeasurableView(inputFrame) as never);
  const { result } = renderHook(() => useFocusedInputScroll(scrollRef, clearance));

  result.current.onFocus({ stopPropagation: jest.fn() } as never);
  jest.runOnlyPendingTimers();

  function resizeContent(frameChanges: Partial<typeof inputFrame>) {
    Object.assign(inputFrame, frameChanges);
    result.current.onContentSizeChange(390, 1000);
    jest.runOnlyPendingTimers();
  }
  return { scrollTo, resizeContent };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('reveals an input that takes the focus while the keyboard is open', () => {
  const { scrollTo } = focusInput({ inputY: 350, clearance: 20 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 120 });
});

it('limits the clearance so that the input stays in the viewport', () => {
  const { scrollTo } = focusInput({ inputY: 350, clearance: 500 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 350 });
});

it('follows a multiline input that grows out of the viewport', () => {
  const { scrollTo, resizeContent } = focusInput({ inputY: 200, clearance: 20 });

  resizeContent({ height: 110 });

  expect(scrollTo.mock.calls).toEqual([[{ y: 30 }]]);
});

it('does not return to an input that the user has scrolled away from', () => {
  const { scrollTo, resizeContent } = focusInput({ inputY: 200, clearance: 20 });

  resizeContent({ y: 600 });

  expect(scrollTo).not.toHaveBeenCalled();
});
