import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotchedTabBar } from './tab-bar/NotchedTabBar';

export function WorkerTabBar(props: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');

  return (
    <NotchedTabBar
      {...props}
      action={{
        label: t('actions.nextJob'),
        tone: 'neutral',
        onPress: () => props.navigation.navigate('Schedule'),
      }}
    />
  );
}
