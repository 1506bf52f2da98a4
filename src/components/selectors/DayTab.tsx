import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { BasePressable } from '../buttons/BasePressable';
import { Typography } from '../texts/Typography';

const MARKER_DIAMETER = 5;

interface DayTabProps {
  day: string;
  width: number;
  isToday: boolean;
  isSelected: boolean;
  isMarked: boolean;
  onPress(day: string): void;
}

function DayTabContent({
  day,
  width,
  isToday,
  isSelected,
  isMarked,
  onPress,
}: DayTabProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const secondaryColor = isSelected ? 'onPrimary' : 'textSecondary';
  const date = formatDay(day, 'long');
  const name = isToday ? t('fields.valueLabel', { label: t('format.today'), value: date }) : date;

  return (
    <BasePressable
      role="tab"
      aria-label={isMarked ? t('fields.dayWithJobs', { day: name }) : name}
      aria-selected={isSelected}
      onPress={() => onPress(day)}
      style={[styles.day, { width }, isSelected && styles.selectedDay]}
    >
      <Typography variant="caption" color={secondaryColor}>
        {isToday ? t('format.today') : formatDay(day, 'weekday')}
      </Typography>
      <Typography variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
        {formatDay(day, 'dayOfMonth')}
      </Typography>
      <View style={[styles.marker, isMarked && { backgroundColor: colors[secondaryColor] }]} />
    </BasePressable>
  );
}

/** The Schedule renders on every change to a job, which seldom changes a tab. */
export const DayTab = memo(DayTabContent);

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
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
