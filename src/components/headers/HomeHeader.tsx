import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../themes/colors';
import { Avatar } from '../badges/Avatar';
import { IconButton } from '../buttons/IconButton';
import { HeaderBar } from './HeaderBar';

interface HomeHeaderProps {
  userName: string;
  title: string;
  subtitle: string;
  /** Colour of the dot on the avatar. `subtitle` must state the same status in words. */
  statusColor?: ColorName;
  onSettingsPress(): void;
}

export function HomeHeader({
  userName,
  title,
  subtitle,
  statusColor,
  onSettingsPress,
}: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <HeaderBar
      title={title}
      subtitle={subtitle}
      leading={<Avatar name={userName} size="md" statusColor={statusColor} />}
      accessory={
        <IconButton icon={Settings} label={t('actions.settings')} onPress={onSettingsPress} />
      }
    />
  );
}
