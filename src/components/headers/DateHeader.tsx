import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { DateInput } from '../../services/format/calendar';
import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/theme-context';
import { Avatar } from '../badges/Avatar';
import { IconButton } from '../buttons/IconButton';
import { HeaderBar } from './HeaderBar';

const LONG_DATE_MIN_WIDTH = 375;
const MEDIUM_DATE_MIN_WIDTH = 295;

interface DateHeaderProps {
  userName: string;
  /** The title. Its format shortens as the screen narrows or the text grows. */
  date: DateInput;
  subtitle: string;
  /** Colour of the dot on the avatar. `subtitle` must state the same status in words. */
  statusColor?: ColorName;
  onSettingsPress(): void;
}

export function DateHeader({
  userName,
  date,
  subtitle,
  statusColor,
  onSettingsPress,
}: DateHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { width } = useWindowDimensions();
  const { textScale } = useTheme();

  return (
    <HeaderBar
      title={formatDay(date, getDayStyle(width / textScale))}
      subtitle={subtitle}
      leading={<Avatar name={userName} size="md" statusColor={statusColor} />}
      accessory={
        <IconButton icon={Settings} label={t('actions.settings')} onPress={onSettingsPress} />
      }
    />
  );
}

function getDayStyle(scaledWidth: number): 'long' | 'medium' | 'short' {
  if (scaledWidth >= LONG_DATE_MIN_WIDTH) {
    return 'long';
  }
  return scaledWidth >= MEDIUM_DATE_MIN_WIDTH ? 'medium' : 'short';
}
