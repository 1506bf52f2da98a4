import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/list-items/SettingsRow';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { themeChanged } from '../../redux/preferences/preferences-slice';

const THEME_OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function ThemeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preference = useAppSelector(state => state.preferences.theme);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsRow
        icon={Moon}
        title={t('theme.title')}
        subtitle={t(`theme.${preference}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={t('theme.title')}
        options={THEME_OPTIONS.map(option => ({ ...option, label: t(`theme.${option.value}`) }))}
        value={preference}
        onSelect={value => dispatch(themeChanged(value))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
