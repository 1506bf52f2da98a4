import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Column } from '../../components/layout/Column';
import { Typography } from '../../components/texts/Typography';
import type { JobCounts } from '../../domain/day-overview';

interface ProgressCardProps {
  counts: JobCounts;
  isSelected: boolean;
  onPress(): void;
}

export function ProgressCard({ counts, isSelected, onPress }: ProgressCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const label = t('progress', { completedCount: counts.completed, count: counts.booked });

  return (
    <Card
      aria-label={label}
      aria-selected={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <Column gap="sm">
        <Typography weight="bold">{label}</Typography>
        <ProgressBar
          label={label}
          total={counts.booked}
          segments={[
            { value: counts.completed },
            { value: counts.in_progress, color: 'primaryMuted' },
            { value: counts.late + counts.missed, color: 'danger' },
          ]}
        />
      </Column>
    </Card>
  );
}
