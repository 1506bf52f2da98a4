import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { listDays } from '../../services/format/calendar';
import { WEEK_DAY_COUNT } from '../../services/timesheets/period';
import type { TimesheetDay } from '../../services/timesheets/timesheet-days';
import { createThemedStyles } from '../../themes/theme-context';

const BAR_HEIGHT = 56;

interface WeekChartProps {
  firstDate: string;
  days: TimesheetDay[];
  today: string;
}

/** A bar for each day. Hidden from screen readers, since the day cards hold the same figures. */
export function WeekChart({ firstDate, days, today }: WeekChartProps): ReactElement {
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const maxMinutes = Math.max(
    1,
    ...days.map(({ totals }) => totals.verified_minutes + totals.unresolved_minutes),
  );
  const getHeight = (minutes = 0): number => (BAR_HEIGHT * minutes) / maxMinutes;

  return (
    <Row aria-hidden style={styles.chart}>
      {listDays(firstDate, WEEK_DAY_COUNT).map(date => {
        const totals = days.find(day => day.date === date)?.totals;
        return (
          <Column key={date} isFlexible gap="xs">
            <View style={styles.track}>
              <View
                style={[styles.unresolved, { height: getHeight(totals?.unresolved_minutes) }]}
              />
              <View style={[styles.verified, { height: getHeight(totals?.verified_minutes) }]} />
            </View>
            <Typography
              variant="caption"
              align="center"
              weight={date === today ? 'bold' : 'medium'}
              color={date === today ? 'success' : 'textSecondary'}
            >
              {formatDay(date, 'weekday').charAt(0)}
            </Typography>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  chart: { marginTop: spacing.sm },
  track: {
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceElevated,
  },
  unresolved: { backgroundColor: colors.warningFill },
  verified: { backgroundColor: colors.primary },
}));
