import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';
import { Icon } from './Icon';

/** The round indicator of a checkbox. The enclosing control provides the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.circle, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon icon={Check} size="sm" color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  circle: {
    width: sizes.icon.lg,
    height: sizes.icon.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  checked: { backgroundColor: colors.primary },
  unchecked: { borderWidth: 2, borderColor: colors.textSecondary },
}));
