import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BasePressable } from '../../components/buttons/BasePressable';
import { Card } from '../../components/cards/Card';
import { CheckMark } from '../../components/icons/CheckMark';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { IconText } from '../../components/texts/IconText';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';
import { EventChip } from '../common/EventChip';
import { EventExplanation } from '../common/EventExplanation';
import { EventMap } from '../common/EventMap';
import { ClientPinButton } from './ClientPinButton';
import { getEventSubtitle } from './event-subtitle';
import { ReviewButtons } from './ReviewButtons';
import { ReviewComments } from './ReviewComments';
import type { ExceptionActionProps } from './sheet-props';
import type { EventSelection } from './useEventSelection';

const MAP_HEIGHT = 140;

interface ExceptionCardProps extends ExceptionActionProps {
  today: string;
  hasMap: boolean;
  isShifting: boolean;
  selection: EventSelection;
}

export function ExceptionCard({
  event,
  today,
  hasMap,
  isShifting,
  selection,
  onOpenSheet,
}: ExceptionCardProps): ReactElement {
  const { t } = useTranslation('exceptions');
  const formatters = useFormatters();
  const { isLarge } = useTheme();
  const isSelecting = selection.isActive;
  const isSelected = selection.selectedIds.includes(event.id);

  return (
    <Card isFlush isHighlighted={isSelected} style={styles.card}>
      <BasePressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        onPress={() => (isSelecting ? selection.toggleEvent(event.id) : onOpenSheet('details'))}
      >
        {hasMap && !isSelecting && !isLarge && (
          <View aria-hidden>
            <EventMap event={event} height={MAP_HEIGHT} />
          </View>
        )}
        <Row gap="md" align="flex-start" style={styles.content}>
          {isSelecting && <CheckMark isChecked={isSelected} />}
          <Column isFlexible gap="sm">
            <Column gap="xxs">
              <Row isWrapping justify="space-between">
                <Typography variant="heading">{event.client_name}</Typography>
                <EventChip event={event} />
              </Row>
              <Typography variant="label" color="textSecondary">
                {getEventSubtitle(event, today, formatters)}
              </Typography>
            </Column>
            <EventExplanation event={event} />
            {event.within_fence && event.distance_m !== null && (
              <IconText
                icon={MapPin}
                text={t('withinFence', { distance: formatters.formatDistance(event.distance_m) })}
              />
            )}
            <ReviewComments event={event} />
          </Column>
        </Row>
      </BasePressable>
      {!isSelecting && event.review !== 'accepted' && (
        <Column gap="sm" style={[styles.actions, isShifting && styles.inert]}>
          <ClientPinButton event={event} onOpenSheet={onOpenSheet} />
          <ReviewButtons event={event} onOpenSheet={onOpenSheet} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  inert: { pointerEvents: 'none' },
});
