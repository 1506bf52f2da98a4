import { createThemedStyles } from '../../themes/theme-context';

export const useFieldStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: sizes.outline,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.success },
  invalid: { borderColor: colors.danger },
}));
