import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useContext, useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';

import { ModalSuspensionContext } from '../../components/sheets/modal-suspension-context';
import type { DateTimePickerProps } from '../date-time-picker';

/**
 * Uses the imperative API: the library's component reopens the dialog, which resets the user's
 * selection, whenever a callback prop changes identity.
 */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const isSuspended = useContext(ModalSuspensionContext);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    if (isSuspended) {
      return undefined;
    }
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [isSuspended, mode]);

  return null;
}
