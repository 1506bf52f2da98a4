import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/badges/Chip';
import { JobStatusChip } from '../../components/badges/JobStatusChip';
import { Row } from '../../components/layout/Row';
import type { DisplayStatus } from '../../domain/display-status';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../themes/sizes';

interface JobBadgesProps {
  status: DisplayStatus;
  isFlagged: boolean;
  delayMinutes: number | undefined;
}

export function JobBadges({
  status,
  isFlagged,
  delayMinutes,
}: JobBadgesProps): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { formatDuration } = useFormatters();
  const isLate = status === 'late';
  const isUnattended = status === 'missed' || status === 'cancelled';
  if (delayMinutes === undefined && !isUnattended && !isFlagged) {
    return null;
  }

  return (
    <Row isWrapping gap="xs" style={styles.row}>
      {delayMinutes !== undefined && (
        <Chip
          icon={isLate ? AlarmClock : Hourglass}
          tone={isLate ? 'danger' : 'warning'}
          label={formatDuration(delayMinutes)}
        />
      )}
      {isUnattended && <JobStatusChip status={status} />}
      {isFlagged && <Chip icon={Flag} tone="warning" label={t('job.flagged')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
