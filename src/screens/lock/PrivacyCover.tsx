import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo } from '../../components/icons/Logo';
import { createThemedStyles } from '../../themes/theme-context';

// On iOS the app switcher can capture a sheet that is still fading out, so the cover goes above it.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export function PrivacyCover(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Overlay>
      <View role="img" aria-label={t('appName')} style={[StyleSheet.absoluteFill, styles.cover]}>
        <Logo />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
