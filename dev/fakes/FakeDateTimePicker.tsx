import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { Modal, TextInput, View } from 'react-native';

import { PillButton } from '../../src/components/buttons/PillButton';
import { Typography } from '../../src/components/texts/Typography';
import type { DateTimePickerProps } from '../../src/device/date-time-picker';
import { createThemedStyles } from '../../src/themes/theme-context';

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

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onDismiss } = props;
  const { format, summaryFormat, step } = MODES[mode];
  const styles = useStyles();
  const [text, setText] = useState(moment(value).format(format));
  const selection = parseSelection(text, props);

  function confirmSelection(): void {
    if (selection !== null) {
      onConfirm(selection.toDate());
    }
  }

  function stepSelection(operation: 'add' | 'subtract'): void {
    const current = moment(selection ?? value);
    setText(current[operation](step).format(format));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Typography variant="heading">{title}</Typography>
          <Typography color="textSecondary">
            {selection?.format(summaryFormat) ?? `Enter an available ${mode} as ${format}`}
          </Typography>
          <View style={styles.row}>
            <PillButton
              label="−"
              aria-label="Earlier"
              variant="inverse"
              isCompact
              onPress={() => stepSelection('subtract')}
            />
            <TextInput
              aria-label="Picker value"
              selectTextOnFocus
              value={text}
              onChangeText={setText}
              onSubmitEditing={confirmSelection}
              style={styles.input}
            />
            <PillButton
              label="+"
              aria-label="Later"
              variant="inverse"
              isCompact
              onPress={() => stepSelection('add')}
            />
          </View>
          <View style={styles.row}>
            <PillButton label="Cancel" variant="secondary" isCompact onPress={onDismiss} />
            <PillButton label="OK" isCompact isDisabled={!selection} onPress={confirmSelection} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing, typography }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.page,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.heading,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceElevated,
    color: colors.text,
    textAlign: 'center',
  },
}));
