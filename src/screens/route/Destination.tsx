import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/icons/IconCircle';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import type { Job } from '../../services/api/generated/types.gen';
import { useTheme } from '../../themes/theme-context';

export function Destination({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('route');
  const { isNarrow } = useTheme();
  const today = useToday();
  const { formatTimeForDay } = useFormatters();
  const time = formatTimeForDay(job.scheduled_start, today);

  return (
    <Row gap="md">
      {!isNarrow && <IconCircle icon={House} />}
      <Column isFlexible>
        <Typography weight="bold">{t('destination', { name: job.client.name, time })}</Typography>
        <Typography selectable variant="label" color="textSecondary">
          {job.client.address}
        </Typography>
      </Column>
    </Row>
  );
}
