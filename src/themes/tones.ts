import type { ColorName } from './colors';

export type Tone = 'neutral' | 'primary' | 'inverse' | 'success' | 'warning' | 'danger' | 'info';

export interface ToneColors {
  background: ColorName;
  foreground: ColorName;
}

/** The fill of a chip, button or tile, and the text colour that is legible on it. */
export const TONE_COLORS: Record<Tone, ToneColors> = {
  neutral: { background: 'surfaceElevated', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  info: { background: 'infoTint', foreground: 'info' },
};
