import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { Logo } from '../../components/icons/Logo';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Typography } from '../../components/texts/Typography';
import { useAppDispatch } from '../../redux/hooks';
import { changeProfileSettings } from '../../redux/session/profile-thunks';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { SignInForm } from './SignInForm';

const SMALL_LOGO_SIZE = 56;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const { isLarge, isShort, sizes, spacing } = useTheme();
  const styles = useStyles();
  // Keeps the password field and the submit button above the keyboard.
  const inputClearance = 2 * sizes.control + 3 * spacing.lg;

  return (
    <ScrollScreen contentStyle={styles.content} inputClearance={inputClearance}>
      <View style={styles.main}>
        <View style={styles.brand}>
          <Logo size={isShort ? SMALL_LOGO_SIZE : undefined} />
          <Typography role="heading" variant="display" align="center" style={styles.title}>
            {t('common:appName')}
          </Typography>
          <Typography color="textSecondary" align="center">
            {t('signIn.subtitle')}
          </Typography>
        </View>
        <SignInForm />
      </View>
      <TextButton
        isCompact
        color="textSecondary"
        icon={ALargeSmall}
        label={t(isLarge ? 'signIn.useRegularControls' : 'signIn.useLargeControls')}
        onPress={() => dispatch(changeProfileSettings({ large_ui: !isLarge }))}
      />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ isLarge, isShort, spacing }) => ({
  content: { paddingHorizontal: isLarge || isShort ? 0 : spacing.lg },
  main: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: isShort ? spacing.lg : spacing.xxl,
    paddingTop: spacing.lg,
  },
  brand: { alignItems: 'center' },
  title: { marginTop: isShort ? spacing.sm : spacing.xl },
}));
