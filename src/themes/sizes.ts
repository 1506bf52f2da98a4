import { clampNumber } from '../domain/geometry';

export const LARGE_CONTROLS_SCALE = 1.3;
/** Above this scale an icon would not fit its button or circle. */
const MAX_ICON_SCALE = 1.5;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 16 };

export const radii = { input: 10, card: 16, sheet: 24, full: 999 };

export type SpacingName = keyof typeof spacing;
export type IconSize = 'xs' | 'sm' | 'md' | 'lg' | 'xl';
export type AvatarSize = 'sm' | 'md' | 'lg';

export interface Sizes {
  /** Minimum width and height of any control. */
  tapTarget: number;
  /** Minimum height of main buttons and inputs. */
  control: number;
  /** Minimum height of list rows. */
  row: number;
  /** Diameter of the button in the centre of the tab bar. */
  actionButton: number;
  divider: number;
  outline: number;
  icon: Record<IconSize, number>;
  avatar: Record<AvatarSize, number>;
}

const regularSizes: Omit<Sizes, 'icon'> = {
  tapTarget: 48,
  control: 56,
  row: 52,
  actionButton: 72,
  divider: 1,
  outline: 1.5,
  avatar: { sm: 40, md: 48, lg: 72 },
};

const largeSizes: Omit<Sizes, 'icon'> = {
  ...regularSizes,
  tapTarget: 56,
  control: 64,
  row: 64,
  avatar: { sm: 48, md: 56, lg: 80 },
};

/** `textScale` is the product of the large controls scale and the system font scale. */
export function createSizes(isLarge: boolean, textScale: number): Sizes {
  const iconScale = clampNumber(textScale, 1, MAX_ICON_SCALE);
  const scaleIcon = (size: number): number => Math.round(size * iconScale);

  return {
    ...(isLarge ? largeSizes : regularSizes),
    icon: { xs: scaleIcon(14), sm: scaleIcon(18), md: scaleIcon(20), lg: scaleIcon(24), xl: 48 },
  };
}
