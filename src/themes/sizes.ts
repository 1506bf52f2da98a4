export const LARGE_CONTROLS_SCALE = 1.3;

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

export const regularSizes: Sizes = {
  tapTarget: 48,
  control: 56,
  row: 52,
  actionButton: 72,
  divider: 1,
  outline: 1.5,
  icon: { xs: 14, sm: 18, md: 20, lg: 24, xl: 48 },
  avatar: { sm: 40, md: 48, lg: 72 },
};

export const largeSizes: Sizes = {
  ...regularSizes,
  tapTarget: 56,
  control: 64,
  row: 64,
  icon: { xs: 18, sm: 23, md: 26, lg: 31, xl: 62 },
  avatar: { sm: 48, md: 56, lg: 80 },
};
