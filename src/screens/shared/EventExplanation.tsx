import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { getPrimaryFlag } from '../../domain/event-review';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReviewFlag, VisitEvent } from '../../services/api/generated/types.gen';
import { getFlagText, getReasonText } from './event-wording';

/** True when EventChip and the worker's reason already say all that the sentence would. */
function isRedundantFlag(flag: ReviewFlag, event: VisitEvent): boolean {
  return (
    event.exception_reason !== null &&
    flag === getPrimaryFlag(event) &&
    (flag === 'outside_fence' || flag === 'no_fix')
  );
}

/** The worker's reason and the review flags, for use with EventChip. Null for a verified event. */
export function EventExplanation({ event }: { event: VisitEvent }): ReactElement | null {
  const formatters = useFormatters();
  const reasonText = getReasonText(event);
  const flags = event.review_flags.filter(flag => !isRedundantFlag(flag, event));
  if (reasonText === null && flags.length === 0) {
    return null;
  }

  return (
    <Column gap="xs">
      {reasonText !== null && (
        <Typography>
          <Typography weight="bold">{reasonText}</Typography>
          {event.exception_text ? ` ${event.exception_text}` : null}
        </Typography>
      )}
      {flags.map(flag => (
        <IconText key={flag} icon={Flag} color="text" text={getFlagText(flag, event, formatters)} />
      ))}
    </Column>
  );
}
