import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';
import { type Tone, TONE_COLORS } from '../../themes/tones';
import { BasePressable } from '../buttons/BasePressable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Typography } from '../texts/Typography';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: IconComponent;
  tone?: Tone;
  onPress?(): void;
}

/** A full-width status strip. The defaults are those of the offline banner. */
export function Banner({
  message,
  icon = CloudOff,
  tone = 'warning',
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];
  useAnnouncement(message);

  const content = (
    <>
      <Icon icon={icon} size="sm" color={foreground} />
      <Typography
        variant="label"
        weight="medium"
        color={foreground}
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </Typography>
    </>
  );

  return onPress ? (
    <BasePressable onPress={() => onPress()} style={bannerStyle}>
      {content}
      <Icon icon={ChevronRight} size="sm" color={foreground} />
    </BasePressable>
  ) : (
    <View role="status" style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
