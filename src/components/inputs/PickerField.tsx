import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';
import { BasePressable } from '../buttons/BasePressable';
import { IconButton } from '../buttons/IconButton';
import { Icon, type IconComponent } from '../icons/Icon';
import { Typography } from '../texts/Typography';
import { useFieldStyles } from './field-styles';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface PickerFieldOptions extends FieldProps {
  icon?: IconComponent;
  placeholder?: string;
  isDisabled?: boolean;
  /** Adds a button that clears the value. */
  onClear?(): void;
}

interface PickerFieldProps extends PickerFieldOptions {
  valueText: string | undefined;
  isOpen: boolean;
  hasChevron?: boolean;
  onOpen(): void;
}

/** A field that shows a value and opens a picker for it. */
export function PickerField({
  icon,
  placeholder,
  isDisabled = false,
  isInvalid,
  onClear,
  valueText,
  isOpen,
  hasChevron = false,
  onOpen,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { label, error, hint } = frameProps;
  const hasValue = valueText !== undefined;
  const text = valueText ?? placeholder ?? t('fields.choose');

  return (
    <FieldFrame {...frameProps}>
      <View
        style={[
          fieldStyles.box,
          isOpen && fieldStyles.focused,
          (isInvalid || Boolean(error)) && fieldStyles.invalid,
        ]}
      >
        <BasePressable
          aria-label={t('fields.valueLabel', { label, value: text })}
          aria-expanded={isOpen}
          accessibilityHint={error ?? hint}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          style={styles.button}
        >
          {icon && <Icon icon={icon} color="textSecondary" />}
          <Typography
            color={hasValue && !isDisabled ? 'text' : 'textSecondary'}
            style={styles.value}
          >
            {text}
          </Typography>
          {hasChevron && !isDisabled && <Icon icon={ChevronDown} color="textSecondary" />}
        </BasePressable>
        {onClear && hasValue && (
          <IconButton
            tone="plain"
            icon={X}
            label={t('fields.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - sizes.outline,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  value: { flex: 1 },
}));
