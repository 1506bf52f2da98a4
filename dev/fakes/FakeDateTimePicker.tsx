import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '../../src/device/date-time-picker';
import { useSystemColors } from './system-colors';

const MODES = {
  date: { format: 'YYYY-MM-DD', summaryFormat: 'dddd D MMMM', step: { days: 1 } },
  time: { format: 'HH:mm', summaryFormat: 'h:mm a', step: { minutes: 15 } },
};

/** Replaces the date or the time of `value` with `text`. Null when invalid or out of range. */
function parseSelection(text: string, props: DateTimePickerProps): moment.Moment | null {
  const { mode, value, minimumDate, maximumDate } = props;
  const dateText = mode === 'date' ? text : moment(value).format(MODES.date.format);
  const timeText = mode === 'time' ? text : moment(value).format(MODES.time.format);
  const selection = moment(`${dateText} ${timeText.padStart(5, '0')}`, 'YYYY-MM-DD HH:mm', true);
  const isOutOfRange =
    (minimumDate !== undefined && selection.isBefore(minimumDate, 'day')) ||
    (maximumDate !== undefined && selection.isAfter(maximumDate, 'day'));
  return selection.isValid() && !isOutOfRange ? selection : null;
}

interface DialogButtonProps {
  label: string;
  symbol?: string;
  onPress?(): void;
}

function DialogButton({ label, symbol, onPress }: DialogButtonProps): ReactElement {
  const colors = useSystemColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={styles.button}
    >
      <Text style={[styles.title, { color: onPress ? colors.accent : colors.secondaryText }]}>
        {symbol ?? label}
      </Text>
    </Pressable>
  );
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onDismiss } = props;
  const { format, summaryFormat, step } = MODES[mode];
  const colors = useSystemColors();
  const [text, setText] = useState(moment(value).format(format));
  const selection = parseSelection(text, props);
  const confirmSelection = selection ? (): void => onConfirm(selection.toDate()) : undefined;

  function stepSelection(operation: 'add' | 'subtract'): void {
    const current = moment(selection ?? value);
    setText(current[operation](step).format(format));
  }

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.dialog }]}>
          <Text style={[styles.title, { color: colors.text }]}>{title}</Text>
          <Text style={[styles.summary, { color: colors.secondaryText }]}>
            {selection?.format(summaryFormat) ?? `Enter an available ${mode} as ${format}`}
          </Text>
          <View style={styles.row}>
            <DialogButton label="Earlier" symbol="−" onPress={() => stepSelection('subtract')} />
            <TextInput
              aria-label="Picker value"
              autoFocus
              selectTextOnFocus
              value={text}
              onChangeText={setText}
              onSubmitEditing={confirmSelection}
              style={[styles.input, { backgroundColor: colors.field, color: colors.text }]}
            />
            <DialogButton label="Later" symbol="+" onPress={() => stepSelection('add')} />
          </View>
          <View style={styles.row}>
            <DialogButton label="Cancel" onPress={onDismiss} />
            <DialogButton label="OK" onPress={confirmSelection} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 16 },
  dialog: { borderRadius: 24, gap: 12, padding: 20 },
  title: { fontFamily: 'NotoSans-Bold', fontSize: 18 },
  summary: { fontFamily: 'NotoSans-Regular', fontSize: 16 },
  row: { alignItems: 'center', flexDirection: 'row', justifyContent: 'flex-end' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    minWidth: 56,
    padding: 12,
  },
  input: {
    borderRadius: 10,
    flex: 1,
    fontFamily: 'NotoSans-Medium',
    fontSize: 22,
    minHeight: 56,
    minWidth: 0,
    textAlign: 'center',
  },
});
