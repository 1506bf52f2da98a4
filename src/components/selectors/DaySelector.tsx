import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useReduceMotion } from '../../themes/motion';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { BasePressable } from '../buttons/BasePressable';
import { Typography } from '../texts/Typography';

const DAY_WIDTH = 48;
const MARKER_DIAMETER = 5;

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
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { colors, scale, spacing } = useTheme();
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
      {days.map(day => {
        const isSelected = day === value;
        const isMarked = markedDays.includes(day);
        const secondaryColor = isSelected ? 'onPrimary' : 'textSecondary';
        const date = formatDay(day, 'long');
        const name =
          day === today ? t('fields.valueLabel', { label: t('format.today'), value: date }) : date;
        return (
          <BasePressable
            key={day}
            role="tab"
            aria-label={isMarked ? t('fields.dayWithJobs', { day: name }) : name}
            aria-selected={isSelected}
            onPress={() => onChange(day)}
            style={[styles.day, { width: dayWidth }, isSelected && styles.selectedDay]}
          >
            <Typography variant="caption" color={secondaryColor}>
              {day === today ? t('format.today') : formatDay(day, 'weekday')}
            </Typography>
            <Typography variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
              {formatDay(day, 'dayOfMonth')}
            </Typography>
            <View
              style={[styles.marker, isMarked && { backgroundColor: colors[secondaryColor] }]}
            />
          </BasePressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: { gap: spacing.xs, paddingHorizontal: spacing.page },
  day: {
    alignItems: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.card - spacing.xxs,
  },
  selectedDay: { backgroundColor: colors.primary },
  marker: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    marginTop: 3,
    borderRadius: radii.full,
    opacity: 0.75,
  },
}));
