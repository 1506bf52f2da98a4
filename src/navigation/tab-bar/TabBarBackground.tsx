import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles, useTheme } from '../../themes/theme-context';

const NOTCH_WIDTH = 124;
const NOTCH_HEIGHT = 48;
const NOTCH_EDGE = 'M0 0.5C11 0.5 17.5 4 19.7 13A44 44 0 0 0 104.3 13C106.5 4 113 0.5 124 0.5';

/** A notch of fixed size between two flexible sides, so that nothing has to be measured. */
export function TabBarBackground(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <View style={styles.base} />
      <View style={styles.side} />
      <Svg width={NOTCH_WIDTH} height={NOTCH_HEIGHT}>
        <Path d={`${NOTCH_EDGE}V${NOTCH_HEIGHT}H0z`} fill={colors.tabBar} />
        <Path d={NOTCH_EDGE} fill="none" stroke={colors.divider} />
      </Svg>
      <View style={styles.side} />
    </View>
  );
}

// The parts overlap by one point, which hides seams at fractional pixel positions.
const useStyles = createThemedStyles(({ colors, sizes }) => ({
  background: { flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.background },
  base: {
    position: 'absolute',
    top: NOTCH_HEIGHT - 1,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.tabBar,
  },
  side: {
    flex: 1,
    marginHorizontal: -1,
    borderTopWidth: sizes.divider,
    borderColor: colors.divider,
    backgroundColor: colors.tabBar,
  },
}));
