import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/badges/Avatar';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/list-items/ListRow';
import { IconText } from '../../components/texts/IconText';
import type { DisplayStatus } from '../../domain/display-status';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobSummary } from '../../services/api/generated/types.gen';
import { LARGE_CONTROLS_SCALE } from '../../themes/sizes';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { formatJobTime, getJobSubtitle } from './job-subtitle';
import { JobBadges } from './JobBadges';
import { RowAction } from './RowAction';
import { WorkerActions } from './WorkerActions';

interface DashboardJobRowProps {
  job: JobSummary;
  status: DisplayStatus;
  today: string;
  /** Set for a late or overdue job. */
  delayMinutes: number | undefined;
  /** The client of the visit that the late worker has not checked out of. */
  earlierClientName: string | undefined;
}

function JobRowContent({
  job,
  status,
  today,
  delayMinutes,
  earlierClientName,
}: DashboardJobRowProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const styles = useStyles();
  const { textScale } = useTheme();
  const isTextEnlarged = textScale >= LARGE_CONTROLS_SCALE;
  const isVerified = job.checked_in_at !== null && !job.is_flagged && status !== 'overdue';
  const badges = (
    <JobBadges status={status} isFlagged={job.is_flagged} delayMinutes={delayMinutes} />
  );
  const hasActions = status === 'late' || status === 'overdue';
  const warningText = getWarningText();

  function getWarningText(): string | undefined {
    if (earlierClientName !== undefined) {
      return t('job.earlierVisit', { client: earlierClientName });
    }
    if (status === 'overdue') {
      return t('job.notCheckedOut', { time: formatJobTime(job.scheduled_end, today, formatters) });
    }
    return job.is_voided ? t('job.voided') : undefined;
  }

  return (
    <>
      <ListRow
        title={job.client_name}
        subtitle={getJobSubtitle(job, status, today, formatters)}
        leading={<Avatar name={job.worker_name} />}
        trailing={!isTextEnlarged && badges}
        accessory={
          isVerified && <Icon icon={ShieldCheck} color="success" label={t('job.verified')} />
        }
        onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
      >
        {isTextEnlarged && badges}
      </ListRow>
      {warningText !== undefined && (
        <IconText
          icon={Info}
          color="warning"
          weight="medium"
          text={warningText}
          style={[styles.warning, !hasActions && styles.lastChild]}
        />
      )}
      {hasActions && (
        <WorkerActions
          workerId={job.worker_id}
          workerName={job.worker_name}
          phoneNumber={job.worker_phone}
        >
          {status === 'late' && (
            <RowAction
              icon={ArrowLeftRight}
              label={t('contact.cover')}
              aria-label={t('contact.coverLabel', { worker: job.worker_name })}
              onPress={() =>
                navigation.navigate('Reassignment', { workerId: job.worker_id, date: today })
              }
            />
          )}
        </WorkerActions>
      )}
    </>
  );
}

/** No prop holds the current time or the row's index, so only a changed row renders again. */
export const DashboardJobRow = memo(JobRowContent);

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  warning: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.warningTint,
  },
  lastChild: { marginBottom: spacing.md },
}));
