import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { IconButton } from '../../../../components/buttons/IconButton';
import { TextField } from '../../../../components/inputs/TextField';
import { Column } from '../../../../components/layout/Column';
import { createThemedStyles } from '../../../../themes/theme-context';
import type { RowDragProps } from './useRowDrag';

// Below the distance at which the enclosing ScrollView takes the touch.
const DRAG_THRESHOLD = 4;
// Fits the longest label at a doubled font scale, so that the input never scrolls.
const MAX_INPUT_HEIGHT = 900;

interface TaskInputRowProps {
  index: number;
  label: string;
  error?: string;
  autoFocus: boolean;
  canMove: boolean;
  drag: RowDragProps;
  onChange(text: string): void;
  onSubmit(): void;
  onMovePress(): void;
  onRemove(): void;
}

export function TaskInputRow({
  index,
  label,
  error,
  autoFocus,
  canMove,
  drag,
  onChange,
  onSubmit,
  onMovePress,
  onRemove,
}: TaskInputRowProps): ReactElement {
  const { t } = useTranslation('jobs');
  const styles = useStyles();
  const number = index + 1;
  const panGesture = usePanGesture({
    enabled: canMove,
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: event => drag.onDrag(event.translationY),
    onDeactivate: event => drag.onDrop(event.canceled ? 0 : event.translationY),
  });

  return (
    <Animated.View
      onLayout={event => drag.onHeightChange(event.nativeEvent.layout.height)}
      style={[drag.isDragged && styles.dragged, { transform: [{ translateY: drag.translateY }] }]}
    >
      <View style={styles.row}>
        <GestureDetector gesture={panGesture}>
          <View collapsable={false}>
            <IconButton
              tone="plain"
              icon={GripVertical}
              label={t('tasks.move', { number })}
              isDisabled={!canMove || drag.isDragged}
              onPress={onMovePress}
            />
          </View>
        </GestureDetector>
        <Column isFlexible style={styles.field}>
          <TextField
            multiline
            minLineCount={1}
            label={t('tasks.label', { number })}
            labelVariant="hidden"
            value={label}
            error={error}
            autoFocus={autoFocus}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            style={styles.input}
          />
        </Column>
        <IconButton
          tone="plain"
          icon={X}
          label={t('tasks.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <View style={styles.divider} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xxs },
  dragged: { zIndex: 1, backgroundColor: colors.surfaceElevated },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingStart: spacing.sm, paddingEnd: spacing.sm },
  // Aligns the text with the title of a ListRow.
  field: { marginStart: -spacing.sm - spacing.xxs },
  divider: { height: sizes.divider, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
