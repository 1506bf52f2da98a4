import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/badges/Chip';
import { Card } from '../../components/cards/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { TimesheetDay } from '../../services/timesheets/timesheet-days';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { VisitRow } from './VisitRow';

const DATE_TEXT_WIDTH = 36;

interface DayCardProps {
  day: TimesheetDay;
  isToday: boolean;
  onVisitPress(jobId: string): void;
}

export function DayCard({ day, isToday, onVisitPress }: DayCardProps): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'day' });
  const { spacing, textScale } = useTheme();
  const styles = useStyles();
  const { formatDay, formatDuration } = useFormatters();
  const { date, totals, visits } = day;
  const dateWidth = DATE_TEXT_WIDTH * textScale + spacing.xl;
  const captionColor = isToday ? 'success' : 'textSecondary';

  return (
    <Card isFlush style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={formatDay(date, 'long')}
        style={[styles.date, isToday && styles.today, { minWidth: dateWidth }]}
      >
        <Typography variant="caption" color={captionColor}>
          {formatDay(date, 'weekday')}
        </Typography>
        <Typography variant="title" color={isToday ? 'success' : 'text'}>
          {formatDay(date, 'dayOfMonth')}
        </Typography>
        <Typography variant="caption" color={captionColor}>
          {formatDay(date, 'month')}
        </Typography>
      </View>
      <Column isFlexible>
        <Row accessible isWrapping justify="space-between" style={styles.totals}>
          <Typography variant="heading">{formatDuration(totals.verified_minutes)}</Typography>
          {totals.unresolved_count > 0 && (
            <Chip
              icon={Hourglass}
              tone="warning"
              label={t('unresolved', { visitCount: totals.unresolved_count })}
            />
          )}
          {totals.unresolved_count === 0 && totals.verified_count > 0 && (
            <Chip icon={ShieldCheck} tone="success" label={t('verified')} />
          )}
        </Row>
        {visits.map(visit => (
          <VisitRow key={visit.job_id} visit={visit} onPress={() => onVisitPress(visit.job_id)} />
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', marginBottom: spacing.sm },
  date: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceElevated,
  },
  today: { backgroundColor: colors.successTint },
  totals: { paddingStart: spacing.md, paddingEnd: spacing.lg, paddingVertical: spacing.md },
}));
