import { type ReactElement, useCallback, useState } from 'react';

import { Column } from '../../components/layout/Column';
import { DaySelector } from '../../components/selectors/DaySelector';
import { excludeCancelledJobs, listDayJobs } from '../../domain/day-schedule';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { useSchedule } from '../../hooks/useSchedule';
import { SCHEDULE_DAY_COUNT } from '../../redux/jobs/job-selectors';
import { getDayRange, listDays } from '../../services/format/calendar';
import type { TabScreenProps } from '../../types/navigation';
import { EmptyDay } from './EmptyDay';
import { JobList } from './JobList';
import { buildScheduleMap } from './schedule-map';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleLayout } from './ScheduleLayout';

export function ScheduleScreen({ navigation }: TabScreenProps<'Schedule'>): ReactElement {
  const { jobs, today } = useSchedule();
  const [selectedDay, setSelectedDay] = useState(today);
  const days = listDays(today, SCHEDULE_DAY_COUNT);
  // The selected day leaves the range at midnight.
  const day = days.includes(selectedDay) ? selectedDay : today;
  const openJob = useCallback(
    (jobId: string) => navigation.navigate('JobDetail', { jobId }),
    [navigation],
  );

  function listJobsOn(date: string): ProjectedJob[] {
    return listDayJobs(jobs, getDayRange(date), { isToday: date === today });
  }

  const dayJobs = listJobsOn(day);
  const daysWithJobs = days.filter(date => excludeCancelledJobs(listJobsOn(date)).length > 0);

  return (
    <ScheduleLayout
      header={<ScheduleHeader day={day} jobCount={excludeCancelledJobs(dayJobs).length} />}
      map={buildScheduleMap(dayJobs, jobs)}
      onMarkerPress={openJob}
    >
      <Column isFlexible gap="md">
        <DaySelector
          days={days}
          value={day}
          today={today}
          markedDays={daysWithJobs}
          onChange={setSelectedDay}
        />
        <JobList
          key={day}
          day={day}
          dayJobs={dayJobs}
          emptyState={
            <EmptyDay
              nextDayWithJobs={daysWithJobs.find(date => date > day)}
              onSelectDay={setSelectedDay}
            />
          }
          onJobPress={openJob}
        />
      </Column>
    </ScheduleLayout>
  );
}
