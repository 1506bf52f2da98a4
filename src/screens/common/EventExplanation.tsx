import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { getPrimaryFlag } from '../../domain/event-review';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReviewFlag, VisitEvent } from '../../services/api/generated/types.gen';
import { getFlagText, getReasonText } from './event-wording';

/** After a worker's reason, EventChip says all that the sentence of these flags would. */
const FLAGS_COVERED_BY_CHIP: ReviewFlag[] = ['outside_fence', 'no_fix'];

/** The worker's reason and the review flags, for use with EventChip. Null for a verified event. */
export function EventExplanation({ event }: { event: VisitEvent }): ReactElement | null {
  const formatters = useFormatters();
  const primaryFlag = getPrimaryFlag(event);
  const reasonText = getReasonText(event);
  const headline = reasonText ?? (primaryFlag && getFlagText(primaryFlag, event, formatters));
  if (headline === undefined) {
    return null;
  }
  const otherFlags = event.review_flags.filter(
    flag => flag !== primaryFlag || (reasonText !== null && !FLAGS_COVERED_BY_CHIP.includes(flag)),
  );

  return (
    <Column gap="xs">
      <Typography>
        <Typography weight={reasonText === null ? 'regular' : 'bold'}>{headline}</Typography>
        {event.exception_text ? ` ${event.exception_text}` : null}
      </Typography>
      {otherFlags.map(flag => (
        <IconText key={flag} icon={Flag} color="text" text={getFlagText(flag, event, formatters)} />
      ))}
    </Column>
  );
}
