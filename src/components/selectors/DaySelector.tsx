import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useReduceMotion } from '../../themes/motion';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { DayTab } from './DayTab';

const DAY_WIDTH = 48;

/** Dates are local calendar dates, formatted `YYYY-MM-DD`. */
interface DaySelectorProps {
  days: readonly string[];
  value: string;
  today: string;
  /** Days that have jobs. */
  markedDays?: readonly string[];
  onChange(value: string): void;
}

/** A strip that spans the screen and applies the page margin itself. */
export function DaySelector({
  days,
  value,
  today,
  markedDays = [],
  onChange,
}: DaySelectorProps): ReactElement {
  const { scale, spacing } = useTheme();
  const styles = useStyles();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReduceMotion();
  const scrollRef = useRef<ScrollView>(null);
  const dayWidth = DAY_WIDTH * scale * Math.max(1, fontScale);
  // The offset at which the day after the selected one is the last in view.
  const scrollOffset = Math.max(
    0,
    (days.indexOf(value) + 2) * (dayWidth + spacing.xs) + 2 * spacing.page - windowWidth,
  );
  const scrollToSelectedDay = useCallback(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [isMotionReduced, scrollOffset]);

  useEffect(scrollToSelectedDay, [scrollToSelectedDay]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelectedDay}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map(day => (
        <DayTab
          key={day}
          day={day}
          width={dayWidth}
          isToday={day === today}
          isSelected={day === value}
          isMarked={markedDays.includes(day)}
          onPress={onChange}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: { gap: spacing.xs, paddingHorizontal: spacing.page },
}));
