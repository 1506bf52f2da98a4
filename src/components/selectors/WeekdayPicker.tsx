import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { BasePressable } from '../buttons/BasePressable';
import { FieldFrame, type FieldProps } from '../inputs/FieldFrame';
import { Row } from '../layout/Row';
import { Typography } from '../texts/Typography';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
/** At the default text size. In a narrower window the days form rows of four and three. */
const SINGLE_ROW_WINDOW_WIDTH = 390;

interface WeekdayPickerProps extends Omit<FieldProps, 'isInvalid'> {
  /** Weekday indexes in ascending order, with 0 for Monday. */
  value: readonly number[];
  onChange(value: number[]): void;
}

export function WeekdayPicker({
  value,
  onChange,
  ...frameProps
}: WeekdayPickerProps): ReactElement {
  const { formatWeekday } = useFormatters();
  const styles = useStyles();
  const { fontScale, scale } = useTheme();
  const isWrapped =
    useWindowDimensions().width < SINGLE_ROW_WINDOW_WIDTH * scale * Math.max(fontScale, 1);

  function toggleWeekday(toggledIndex: number): void {
    onChange(
      WEEKDAY_INDEXES.filter(index =>
        index === toggledIndex ? !value.includes(index) : value.includes(index),
      ),
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <Row isWrapping style={styles.week}>
        {WEEKDAY_INDEXES.map(index => {
          const isChecked = value.includes(index);
          return (
            <BasePressable
              key={index}
              role="checkbox"
              aria-label={formatWeekday(index, 'long')}
              aria-checked={isChecked}
              onPress={() => toggleWeekday(index)}
              style={[styles.day, isWrapped && styles.wrappedDay, isChecked && styles.checkedDay]}
            >
              <Typography
                variant="label"
                weight="bold"
                color={isChecked ? 'onPrimary' : 'textSecondary'}
              >
                {formatWeekday(index)}
              </Typography>
            </BasePressable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // The widest gap at which seven tap targets fit on one line of a 390 pt screen.
  week: { columnGap: 3.5 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  wrappedDay: { minWidth: '24%' },
  checkedDay: { backgroundColor: colors.primary },
}));
