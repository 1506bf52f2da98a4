import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Shows the first results below a search field. */
const SEARCH_FIELD_CLEARANCE = 160;

interface InputScrollViewProps extends ScrollViewProps {
  /** Height below the focused input that also stays in view. */
  inputClearance?: number;
  ref?: Ref<ScrollView | null>;
}

/** A ScrollView that keeps its focused input above the keyboard. */
export function InputScrollView({
  inputClearance,
  ref,
  onContentSizeChange,
  onLayout,
  onScroll,
  ...scrollProps
}: InputScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const focusProps = useFocusedInputScroll(scrollRef, inputClearance);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current);

  return (
    <ScrollView
      ref={scrollRef}
      {...focusProps}
      {...scrollProps}
      onContentSizeChange={(width, height) => {
        focusProps.onContentSizeChange(width, height);
        onContentSizeChange?.(width, height);
      }}
      onLayout={event => {
        focusProps.onLayout(event);
        onLayout?.(event);
      }}
      onScroll={event => {
        focusProps.onScroll(event);
        onScroll?.(event);
      }}
    />
  );
}

/** The `renderScrollComponent` of a list whose search field is not at the top. */
export function renderSearchScrollView(
  scrollProps: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return <InputScrollView {...scrollProps} inputClearance={SEARCH_FIELD_CLEARANCE} />;
}
