import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../../components/buttons/PillButton';
import { NoticeCard } from '../../../components/cards/NoticeCard';
import type { IconComponent } from '../../../components/icons/Icon';
import { Typography } from '../../../components/texts/Typography';
import type { Coordinates } from '../../../domain/coordinates';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import { useUpdateClientMutation } from '../../../redux/api/clients-api';
import type { Client } from '../../../services/api/generated/types.gen';
import { getSavedPin, type PinStatus } from '../../../services/people/client-form';
import { spacing } from '../../../themes/sizes';
import type { Tone } from '../../../themes/tones';

type UnconfirmedStatus = Exclude<PinStatus, 'matched' | 'manual'>;

const APPEARANCES: Record<UnconfirmedStatus, { icon: IconComponent; tone: Tone }> = {
  unsaved_address: { icon: Search, tone: 'info' },
  unsaved_pin: { icon: MapPin, tone: 'info' },
  pending: { icon: Clock, tone: 'info' },
  needs_confirmation: { icon: MapPin, tone: 'warning' },
  not_found: { icon: MapPinOff, tone: 'warning' },
  failed: { icon: MapPinOff, tone: 'warning' },
  unavailable: { icon: MapPinOff, tone: 'warning' },
};

interface PinStatusNoticeProps {
  status: UnconfirmedStatus;
  client?: Client;
  onPinChange(pin: Coordinates | null): void;
}

export function PinStatusNotice({
  status,
  client,
  onPinChange,
}: PinStatusNoticeProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'pin' });
  const showOutcome = useOutcomeToast();
  const [updateClient, { isLoading }] = useUpdateClientMutation();
  const savedPin = getSavedPin(client);

  function getAction(): { label: string; onPress(): void } | undefined {
    if (status === 'unsaved_pin') {
      return { label: t('undo'), onPress: () => onPinChange(null) };
    }
    if (status === 'unsaved_address' && client?.has_confirmed_location) {
      return { label: t('keep'), onPress: () => onPinChange(savedPin) };
    }
    if (status === 'needs_confirmation' && client && savedPin) {
      const request = { clientId: client.id, changes: savedPin };
      return {
        label: t('confirm'),
        onPress: () => showOutcome(updateClient(request).unwrap(), t('confirmed')),
      };
    }
    return undefined;
  }

  const action = getAction();
  return (
    <View style={styles.notice}>
      <NoticeCard {...APPEARANCES[status]} title={t(`status.${status}.title`)}>
        <Typography variant="label">{t(`status.${status}.message`)}</Typography>
        {action && (
          <PillButton
            {...action}
            isCompact
            variant="inverse"
            isBusy={isLoading}
            style={styles.action}
          />
        )}
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.sm, paddingBottom: 0 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
