import type { ReactElement } from 'react';

import { Avatar } from '../../components/badges/Avatar';
import { Card } from '../../components/cards/Card';
import { ListRow } from '../../components/list-items/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import type { Job } from '../../services/api/generated/types.gen';

/** Identifies the job that a prompt asks about. */
export function PromptJobCard({ job }: { job: Job }): ReactElement {
  const { formatDayAndTimeRange } = useFormatters();

  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar name={job.client.name} size="sm" />}
        title={job.client.name}
        subtitle={formatDayAndTimeRange(job.scheduled_start, job.scheduled_end)}
      />
    </Card>
  );
}
