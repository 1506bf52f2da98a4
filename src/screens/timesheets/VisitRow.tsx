import Ban from 'lucide-react-native/icons/ban';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/badges/Chip';
import { BasePressable } from '../../components/buttons/BasePressable';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { TimesheetVisit } from '../../services/api/generated/types.gen';
import { createThemedStyles } from '../../themes/theme-context';

const STATE_CHIPS = {
  open: { icon: CircleDashed, tone: 'warning' },
  pending: { icon: Hourglass, tone: 'warning' },
  queried: { icon: MessageCircleQuestionMark, tone: 'warning' },
  voided: { icon: Ban, tone: 'neutral' },
} as const;

interface VisitRowProps {
  visit: TimesheetVisit;
  onPress(): void;
}

export function VisitRow({ visit, onPress }: VisitRowProps): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'visit' });
  const styles = useStyles();
  const { formatDuration, formatTime, formatTimeRange } = useFormatters();
  const { started_at: startedAt, ended_at: endedAt, state } = visit;
  const hasMinutes = startedAt !== null && endedAt !== null && state !== 'open';
  const isCorrected = visit.is_corrected && state !== 'voided';

  function describeTimes(): string {
    if (startedAt && endedAt) {
      return formatTimeRange(startedAt, endedAt);
    }
    if (startedAt) {
      return t('noCheckOut', { time: formatTime(startedAt) });
    }
    return endedAt
      ? t('noCheckIn', { time: formatTime(endedAt) })
      : t('scheduled', { time: formatTime(visit.scheduled_start) });
  }

  return (
    <BasePressable onPress={() => onPress()} style={styles.row}>
      <Typography weight="medium">{visit.client_name}</Typography>
      <Row isWrapping justify="space-between" style={styles.times}>
        <Typography variant="label" color="textSecondary">
          {describeTimes()}
        </Typography>
        {hasMinutes && (
          <Typography
            variant="label"
            weight="medium"
            color={state === 'verified' ? 'text' : 'warning'}
          >
            {formatDuration(visit.minutes)}
          </Typography>
        )}
      </Row>
      {(state !== 'verified' || isCorrected) && (
        <Row isWrapping gap="xs" style={styles.chips}>
          {state !== 'verified' && <Chip {...STATE_CHIPS[state]} label={t(`states.${state}`)} />}
          {isCorrected && <Chip icon={Pencil} tone="info" label={t('corrected')} />}
        </Row>
      )}
    </BasePressable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderTopWidth: sizes.divider,
    borderColor: colors.divider,
  },
  times: { rowGap: 0 },
  chips: { marginTop: spacing.xs },
}));
