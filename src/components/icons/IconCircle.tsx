import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';
import { type Tone, TONE_COLORS } from '../../themes/tones';
import { Icon, type IconComponent } from './Icon';

const ILLUSTRATION_DIAMETER = 104;

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: 'sm' | 'md' | 'xl';
}

export function IconCircle({ icon, tone = 'success', size = 'md' }: IconCircleProps): ReactElement {
  const { colors, sizes } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const isIllustration = size === 'xl';
  const diameter = isIllustration ? ILLUSTRATION_DIAMETER : sizes.avatar[size];

  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Icon
        icon={icon}
        color={foreground}
        size={isIllustration ? 'xl' : 'md'}
        strokeWidth={isIllustration ? 1.5 : 2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
