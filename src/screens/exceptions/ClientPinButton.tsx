import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/buttons/TextButton';
import { IconText } from '../../components/texts/IconText';
import { getPinOffer, getSuggestedPin } from '../../domain/event-review';
import { useGetClientQuery } from '../../redux/api/clients-api';
import { createThemedStyles } from '../../themes/theme-context';
import type { ExceptionActionProps } from './sheet-props';

export function ClientPinButton({ event, onOpenSheet }: ExceptionActionProps): ReactElement | null {
  const { t } = useTranslation('exceptions');
  const styles = useStyles();
  const { currentData: client } = useGetClientQuery(
    getSuggestedPin(event) ? event.client_id : skipToken,
  );

  switch (client && getPinOffer(event, client)) {
    case 'available':
      return (
        <TextButton
          isCompact
          icon={MapPin}
          label={t('pin.action')}
          onPress={() => onOpenSheet('pin')}
          style={styles.button}
        />
      );
    case 'applied':
      return <IconText icon={MapPinCheck} color="success" text={t('pin.current')} />;
    default:
      return null;
  }
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  button: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.successTint,
  },
}));
