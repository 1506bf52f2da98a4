import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/theme-context';
import { FONT_FAMILIES, type FontWeight, type TextVariant } from '../../themes/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors, fontScale, typography } = useTheme();
  // As in the system's own text styles, a title grows by the same number of points as body text.
  const bodyRatio = typography.body.fontSize / typography[variant].fontSize;
  const maxFontScale = fontScale > 1 && bodyRatio < 1 ? 1 + (fontScale - 1) * bodyRatio : undefined;

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', includeFontPadding: false },
});
