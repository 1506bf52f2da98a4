import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/icons/IconCircle';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { useSchedule } from '../../hooks/useSchedule';
import type { Job } from '../../services/api/generated/types.gen';
import { useTheme } from '../../themes/theme-context';
import { describeTime } from '../schedule/schedule-wording';

export function Destination({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('route');
  const { isNarrow } = useTheme();
  const { today } = useSchedule();
  const time = describeTime(job.scheduled_start, today, useFormatters());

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
