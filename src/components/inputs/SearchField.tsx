import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(value: string): void;
}

export function SearchField({
  label,
  value,
  autoFocus,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      isPill
      role="searchbox"
      label={label}
      labelVariant="hidden"
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            tone="plain"
            icon={X}
            label={t('fields.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
