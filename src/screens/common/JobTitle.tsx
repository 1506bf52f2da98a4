import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { Job } from '../../services/api/generated/types.gen';

/** Above this scale, a long surname in the display size is wider than the screen. */
const MAX_NAME_FONT_SCALE = 1.5;

/** The client's name and the scheduled times. */
export function JobTitle({ job }: { job: Job }): ReactElement {
  const { formatDayAndTimeRange } = useFormatters();

  return (
    <View>
      <Typography role="heading" variant="display" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
        {job.client.name}
      </Typography>
      <Typography color="textSecondary">
        {formatDayAndTimeRange(job.scheduled_start, job.scheduled_end)}
      </Typography>
    </View>
  );
}
