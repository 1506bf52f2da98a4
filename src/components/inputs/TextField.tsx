import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { IconButton } from '../buttons/IconButton';
import { Icon, type IconComponent } from '../icons/Icon';
import { CharacterCounter } from './CharacterCounter';
import { useFieldStyles } from './field-styles';
import { FieldFrame, type FieldProps } from './FieldFrame';

const MAX_MULTILINE_HEIGHT = 164;

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  icon?: IconComponent;
  /** Shows a counter. Longer text is kept, so that pasting loses nothing; validation rejects it. */
  characterLimit?: number;
  /** Initial height of a `multiline` field, in lines. */
  minLineCount?: number;
  isPill?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelVariant,
  hint,
  error,
  isInvalid = Boolean(error),
  icon,
  characterLimit,
  minLineCount = 3,
  isPill = false,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark, sizes, typography } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const extraLineCount = inputProps.multiline ? minLineCount - 1 : 0;
  const boxHeight = isPill ? sizes.tapTarget : sizes.control;

  return (
    <FieldFrame
      label={label}
      labelVariant={labelVariant}
      hint={hint}
      error={error}
      labelTrailing={
        characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value} characterLimit={characterLimit} />
        )
      }
    >
      <View
        style={[
          fieldStyles.box,
          isPill && styles.pill,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        {icon && (
          <View style={[styles.icon, { maxHeight: inputProps.multiline ? boxHeight : undefined }]}>
            <Icon icon={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={labelVariant === 'hidden' ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.success}
          // iOS tints the caret with this. Android would draw an opaque highlight.
          selectionColor={Platform.select({ ios: colors.success })}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { minHeight: boxHeight + extraLineCount * typography.body.lineHeight },
            icon && styles.inputWithIcon,
            inputProps.multiline && [
              styles.multiline,
              { paddingVertical: (boxHeight - typography.body.lineHeight) / 2 },
            ],
            inputProps.readOnly && styles.readOnly,
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            tone="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing, typography }) => ({
  pill: { minHeight: sizes.tapTarget, borderRadius: sizes.tapTarget / 2 },
  icon: {
    position: 'absolute',
    top: -sizes.outline,
    bottom: -sizes.outline,
    start: spacing.lg - sizes.outline,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The input covers the icon and the border, so that a tap anywhere in the box focuses it.
  input: {
    flex: 1,
    minWidth: 0,
    margin: -sizes.outline,
    paddingVertical: 0,
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    includeFontPadding: false,
  },
  inputWithIcon: { paddingStart: spacing.lg + sizes.icon.md + spacing.md },
  multiline: { maxHeight: MAX_MULTILINE_HEIGHT, verticalAlign: 'top' },
  readOnly: { color: colors.textSecondary },
  trailing: { marginVertical: -sizes.outline },
}));
