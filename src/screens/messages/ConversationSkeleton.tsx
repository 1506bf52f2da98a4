import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';

export function ConversationSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      aria-busy
      style={styles.list}
    >
      <View style={styles.bubble} />
      <View style={[styles.bubble, styles.outgoing]} />
      <View style={styles.bubble} />
      <View style={[styles.bubble, styles.outgoing]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    padding: spacing.page,
    overflow: 'hidden',
  },
  bubble: {
    width: '72%',
    height: sizes.control,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  outgoing: { width: '48%', height: sizes.tapTarget, alignSelf: 'flex-end' },
}));
