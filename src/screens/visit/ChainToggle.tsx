import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { ToggleRow } from '../../components/list-items/ToggleRow';
import { useFormatters } from '../../hooks/useFormatters';
import type { Job } from '../../services/api/generated/types.gen';

interface ChainToggleProps {
  nextJob: Job;
  value: boolean;
  onChange(value: boolean): void;
}

export function ChainToggle({ nextJob, value, onChange }: ChainToggleProps): ReactElement {
  const { t } = useTranslation('visit');
  const { formatTimeRange } = useFormatters();
  const timeRange = formatTimeRange(nextJob.scheduled_start, nextJob.scheduled_end);

  return (
    <Card isFlush tone="info">
      <ToggleRow
        icon={Link2}
        iconColor="info"
        title={t('completion.chainTitle', { name: nextJob.client.name })}
        titleWeight="bold"
        subtitle={t(value ? 'completion.chainOn' : 'completion.chainOff', { timeRange })}
        subtitleColor="info"
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
