import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { listUnresolvedEvents } from '../../domain/event-review';
import type { Job } from '../../services/api/generated/types.gen';
import { spacing } from '../../themes/sizes';
import { ClientPinButton } from '../exceptions/ClientPinButton';
import { ExceptionSheet } from '../exceptions/ExceptionSheet';
import { ReviewButtons } from '../exceptions/ReviewButtons';
import type { OpenExceptionSheet } from '../exceptions/sheet-props';
import { useIsListShifting } from '../exceptions/useIsListShifting';
import { EventChip } from '../common/EventChip';
import { EventExplanation } from '../common/EventExplanation';

/** A card with the review actions for each event that is not accepted yet. */
export function UnresolvedEvents({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('record', { keyPrefix: 'unresolved' });
  const [sheet, setSheet] = useState<OpenExceptionSheet | null>(null);
  const events = listUnresolvedEvents(job);
  const isShifting = useIsListShifting(events.length);

  return (
    <>
      {events.map(event => (
        <Card key={event.id} style={[styles.card, isShifting && styles.inert]}>
          <Row isWrapping justify="space-between">
            <Typography role="heading" weight="bold" color="warning">
              {t(`${event.review === 'queried' ? 'queried' : 'pending'}.${event.kind}`)}
            </Typography>
            <EventChip event={event} />
          </Row>
          <EventExplanation event={event} />
          <ClientPinButton event={event} onOpenSheet={kind => setSheet({ kind, event })} />
          <ReviewButtons event={event} onOpenSheet={kind => setSheet({ kind, event })} />
        </Card>
      ))}
      {sheet && (
        <ExceptionSheet
          {...sheet}
          onOpenSheet={kind => setSheet({ ...sheet, kind })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.lg },
  inert: { pointerEvents: 'none' },
});
