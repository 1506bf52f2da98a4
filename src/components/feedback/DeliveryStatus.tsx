import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DeliveryStatus as DeliveryStatusValue } from '../../domain/outbox-item';
import { spacing } from '../../themes/sizes';
import { BasePressable } from '../buttons/BasePressable';
import { IconText } from '../texts/IconText';
import { Typography } from '../texts/Typography';

interface DeliveryStatusProps {
  status: DeliveryStatusValue;
  /** Replaces the default word, as in "Check-out pending". */
  label?: string;
  /** Uses the caption size for `pending` and `sent`. */
  isCompact?: boolean;
  onRetry?(): void;
}

export function DeliveryStatus({
  status,
  label,
  isCompact = false,
  onRetry,
}: DeliveryStatusProps): ReactElement {
  const { t } = useTranslation();
  const text = label ?? t(`delivery.${status}`);

  if (status !== 'rejected') {
    return (
      <IconText
        icon={status === 'sent' ? Check : Clock}
        text={text}
        variant={isCompact ? 'caption' : 'label'}
      />
    );
  }

  const marker = <IconText icon={CircleAlert} text={text} color="danger" weight="bold" />;
  if (onRetry === undefined) {
    return marker;
  }

  return (
    <BasePressable
      aria-label={t('delivery.retryLabel', { status: text })}
      onPress={() => onRetry()}
      style={styles.button}
    >
      {marker}
      <Typography variant="label" weight="bold" color="danger" style={styles.link}>
        {t('actions.retry')}
      </Typography>
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  link: { textDecorationLine: 'underline' },
});
