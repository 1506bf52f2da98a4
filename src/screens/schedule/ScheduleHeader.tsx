import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateHeader } from '../../components/headers/DateHeader';
import { findOpenVisit, findWorkerEvent } from '../../domain/visit-actions';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useSchedule } from '../../hooks/useSchedule';
import { describeCheckInTime } from './schedule-wording';

interface ScheduleHeaderProps {
  day: string;
  jobCount: number;
}

export function ScheduleHeader({ day, jobCount }: ScheduleHeaderProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const profile = useProfile();
  const { jobs, today, isLoading, error } = useSchedule();
  const openVisit = findOpenVisit(jobs);
  const checkIn =
    day === today && openVisit ? findWorkerEvent(openVisit, profile.id, 'check_in') : undefined;

  function getSubtitle(): string {
    if (checkIn) {
      return describeCheckInTime(checkIn, today, formatters);
    }
    if (isLoading || error) {
      return profile.organisation_name;
    }
    return t(day === today ? 'header.jobsToday' : 'header.jobs', { count: jobCount });
  }

  return (
    <DateHeader
      userName={profile.display_name}
      date={day}
      subtitle={getSubtitle()}
      statusColor={checkIn && 'primary'}
      onSettingsPress={() => navigation.navigate('Settings')}
    />
  );
}
