import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { spacing } from '../../themes/sizes';

type FocusScrollProps = Required<
  Pick<
    ScrollViewProps,
    'onBlur' | 'onContentSizeChange' | 'onFocus' | 'onLayout' | 'onScroll' | 'scrollEventThrottle'
  >
>;

/**
 * Keeps the focused input, and `clearance` points below it, in view while the keyboard is open.
 * KeyboardAvoidingView only shrinks the viewport, which can leave the input behind the footer.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
  clearance = spacing.xxl,
): FocusScrollProps {
  const scrollOffset = useRef(0);
  const containsFocus = useRef(false);

  const scrollToFocusedInput = useCallback(
    ({ ignoresOffscreenInput = false } = {}) => {
      const scrollView = scrollRef.current;
      if (scrollView === null || !containsFocus.current || !Keyboard.isVisible()) {
        return;
      }
      scrollView.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_inputX, inputY, _inputWidth, inputHeight) => {
            const availableHeight = Math.max(0, viewportHeight - inputHeight);
            const overflow = inputY + inputHeight - (viewportY + viewportHeight);
            const distance = overflow + Math.min(clearance, availableHeight);
            const isIgnored = ignoresOffscreenInput && overflow >= inputHeight;
            if (distance > 0 && !isIgnored) {
              const y = scrollOffset.current + distance;
              // The native view clamps `y` to its old size until the new layout is mounted.
              requestAnimationFrame(() => scrollRef.current?.scrollTo({ y }));
            }
          },
        );
      });
    },
    [clearance, scrollRef],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput());
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    scrollEventThrottle: 16,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onFocus: event => {
      // The event would bubble from a sheet to the scroll view of the screen under it.
      event.stopPropagation();
      containsFocus.current = true;
      scrollToFocusedInput();
    },
    onBlur: () => {
      containsFocus.current = false;
    },
    // Android shrinks the viewport after `keyboardDidShow`.
    onLayout: () => scrollToFocusedInput(),
    // Follows a growing multiline input, unless the user has scrolled away from it.
    onContentSizeChange: () => scrollToFocusedInput({ ignoresOffscreenInput: true }),
  };
}
