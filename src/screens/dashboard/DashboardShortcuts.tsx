import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { spacing } from '../../themes/sizes';

export function DashboardShortcuts(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <PillButton
        isCompact
        variant="secondary"
        icon={CalendarDays}
        label={t('shortcuts.roster')}
        onPress={() => navigation.navigate('Roster', {})}
        style={styles.button}
      />
      <PillButton
        isCompact
        variant="secondary"
        icon={Timer}
        label={t('shortcuts.timesheets')}
        onPress={() => navigation.navigate('Timesheets')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
