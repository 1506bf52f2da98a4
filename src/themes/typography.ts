export const FONT_FAMILIES = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export type TextVariant = 'display' | 'title' | 'heading' | 'button' | 'body' | 'label' | 'caption';

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export type TypeScale = Record<TextVariant, FontStyle>;

export function createTypeScale(scale: number): TypeScale {
  const createStyle = (fontSize: number, lineHeight: number, weight: FontWeight): FontStyle => ({
    fontFamily: FONT_FAMILIES[weight],
    fontSize: fontSize * scale,
    lineHeight: Math.round(lineHeight * scale),
  });

  return {
    display: createStyle(28, 36, 'bold'),
    title: createStyle(22, 28, 'bold'),
    heading: createStyle(18, 24, 'bold'),
    button: createStyle(17, 23, 'bold'),
    body: createStyle(16, 22, 'regular'),
    label: createStyle(14, 19, 'regular'),
    caption: createStyle(12, 16, 'medium'),
  };
}
