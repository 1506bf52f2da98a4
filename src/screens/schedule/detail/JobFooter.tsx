import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/buttons/PillButton';
import { IconText } from '../../../components/texts/IconText';
import { isUnderReview } from '../../../domain/event-review';
import { findWorkerEvent, type VisitAction } from '../../../domain/visit-actions';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import type { Job } from '../../../services/api/generated/types.gen';
import { toCalendarDate } from '../../../services/format/calendar';
import { useTheme } from '../../../themes/theme-context';
import { describeCheckInTime } from '../schedule-wording';

interface JobFooterProps {
  job: Job;
  action: VisitAction;
  today: string;
}

export function JobFooter({ job, action, today }: JobFooterProps): ReactElement {
  const { t } = useTranslation(['schedule', 'visit']);
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormatters();
  const guardStyle = useDoubleTapGuard();
  const openCompletion = (): void => navigation.navigate('VisitCompletion', { jobId: job.id });

  function describeOpeningTime(opensAtMs: number): string {
    const key = toCalendarDate(opensAtMs) === today ? 'footer.opensToday' : 'footer.opensOtherDay';
    return t(key, { day: formatDay(opensAtMs), time: formatTime(opensAtMs) });
  }

  if (action.type === 'finish_tasks') {
    return <PillButton label={t('visit:completion.remainingTitle')} onPress={openCompletion} />;
  }
  if (action.type === 'check_out') {
    return (
      <>
        <CheckInSummary job={job} today={today} />
        <PillButton
          variant="inverse"
          label={t('visit:check_out.title')}
          onPress={openCompletion}
          style={guardStyle}
        />
      </>
    );
  }
  return (
    <>
      {action.type === 'other_visit_open' && (
        <IconText
          isCentered
          icon={LogOut}
          color="warning"
          weight="medium"
          text={t('footer.otherVisitOpen')}
        />
      )}
      {action.type === 'check_in' && job.status === 'missed' && (
        <IconText
          isCentered
          icon={Flag}
          color="warning"
          weight="medium"
          text={t('footer.missed')}
        />
      )}
      <PillButton
        label={t('visit:check_in.title')}
        isDisabled={action.type === 'not_open_yet'}
        disabledReason={
          action.type === 'not_open_yet' ? describeOpeningTime(action.opensAtMs) : undefined
        }
        onPress={() => navigation.navigate('LocationCheck', { jobId: job.id, kind: 'check_in' })}
      />
    </>
  );
}

function CheckInSummary({ job, today }: { job: Job; today: string }): ReactNode {
  const { t } = useTranslation('schedule');
  const formatters = useFormatters();
  const { isLarge, isShort } = useTheme();
  const checkIn = findWorkerEvent(job, useProfile().id, 'check_in');
  if (checkIn === undefined) {
    return null;
  }
  const isAccepted = !isUnderReview(checkIn);
  const summary = describeCheckInTime(checkIn, today, formatters);
  // With large text or on a small screen, the distance would add a line to the fixed footer.
  const distance =
    checkIn.distance_m === null || isLarge || isShort
      ? null
      : formatters.formatDistance(checkIn.distance_m);

  return (
    <IconText
      isCentered
      icon={isAccepted ? ShieldCheck : Flag}
      color={isAccepted ? 'success' : 'warning'}
      weight="medium"
      text={distance === null ? summary : t('checkIn.withDistance', { summary, distance })}
    />
  );
}
