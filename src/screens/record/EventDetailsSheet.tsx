import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { Row } from '../../components/layout/Row';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { Typography } from '../../components/texts/Typography';
import { getCoordinates } from '../../domain/coordinates';
import { useFormatters } from '../../hooks/useFormatters';
import type { VisitEvent } from '../../services/api/generated/types.gen';
import { formatCoordinates } from '../../services/format/coordinates-format';
import { EventLocationCard } from '../common/EventLocationCard';

interface EventDetailsSheetProps {
  event: VisitEvent;
  isVisible: boolean;
  onClose(): void;
}

export function EventDetailsSheet({
  event,
  isVisible,
  onClose,
}: EventDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { formatDayAndTime } = useFormatters();
  const coordinates = getCoordinates(event);
  const fields = [
    ['occurredAt', formatDayAndTime(event.occurred_at)],
    ['recordedAt', formatDayAndTime(event.recorded_at)],
    ['coordinates', coordinates !== null && formatCoordinates(coordinates)],
  ] as const;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`event.details.${event.kind}`)}
      message={event.worker_name}
      footer={<PillButton variant="secondary" label={t('common:actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <EventLocationCard event={event} />
      {fields
        .filter(([, value]) => value)
        .map(([field, value]) => (
          <Row key={field} accessible isWrapping justify="space-between" style={styles.field}>
            <Typography variant="label" color="textSecondary">
              {t(`event.fields.${field}`)}
            </Typography>
            <Typography variant="label" weight="medium" selectable>
              {value}
            </Typography>
          </Row>
        ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { rowGap: 0 },
});
