import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotchedTabBar } from './tab-bar/NotchedTabBar';

export function CoordinatorTabBar(props: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();

  return (
    <NotchedTabBar
      {...props}
      action={{
        label: t('actions.job'),
        accessibilityLabel: t('actions.newJob'),
        icon: Plus,
        tone: 'primary',
        onPress: () => navigation.navigate('JobEditor', {}),
      }}
    />
  );
}
