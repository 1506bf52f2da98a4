import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { spacing } from '../../themes/sizes';

/**
 * Scrolls the focused input into view once the keyboard has opened. KeyboardAvoidingView only
 * shrinks the viewport, which can leave the input behind the footer.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
): Pick<ScrollViewProps, 'onBlur' | 'onFocus' | 'onScroll' | 'scrollEventThrottle'> {
  const scrollOffset = useRef(0);
  const containsFocus = useRef(false);

  useEffect(() => {
    function scrollToFocusedInput(): void {
      const scrollView = scrollRef.current;
      if (scrollView === null || !containsFocus.current) {
        return;
      }
      scrollView.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_inputX, inputY, _inputWidth, inputHeight) => {
            const overflow = inputY + inputHeight + spacing.xxl - (viewportY + viewportHeight);
            if (overflow > 0) {
              scrollView.scrollTo({ y: scrollOffset.current + overflow });
            }
          },
        );
      });
    }

    // Android applies the keyboard padding in the render that follows this event.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      requestAnimationFrame(scrollToFocusedInput),
    );
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 16,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onFocus: () => {
      containsFocus.current = true;
    },
    onBlur: () => {
      containsFocus.current = false;
    },
  };
}
