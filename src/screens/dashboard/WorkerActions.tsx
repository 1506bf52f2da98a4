import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhoneCall } from '../../hooks/usePhoneCall';
import type { ColorName } from '../../themes/colors';
import { RowAction } from './RowAction';

interface WorkerActionsProps {
  workerId: string;
  workerName: string;
  phoneNumber: string | null;
  color?: ColorName;
  /** Further RowAction buttons. */
  children?: ReactNode;
}

export function WorkerActions({
  workerId,
  workerName,
  phoneNumber,
  color,
  children,
}: WorkerActionsProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const callPhone = usePhoneCall();

  return (
    <View style={styles.row}>
      {phoneNumber !== null && (
        <RowAction
          icon={Phone}
          color={color}
          label={t('common:actions.call')}
          aria-label={t('contact.call', { worker: workerName })}
          onPress={() => callPhone(phoneNumber)}
        />
      )}
      <RowAction
        icon={MessageCircle}
        color={color}
        label={t('common:actions.message')}
        aria-label={t('contact.message', { worker: workerName })}
        onPress={() => navigation.navigate('Conversation', { workerId })}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
