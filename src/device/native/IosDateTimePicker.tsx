import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useTheme } from '../../themes/theme-context';
import type { DateTimePickerProps } from '../date-time-picker';

/** The iOS picker is an inline view that reports every change, so a sheet adds the confirmation. */
export function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={<PillButton label={t('actions.done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        {...pickerProps}
        value={selectedValue}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.success}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
