import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ComponentProps, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { HeaderBar } from './HeaderBar';

interface ScreenHeaderProps extends Omit<
  ComponentProps<typeof HeaderBar>,
  'leading' | 'titleVariant'
> {
  /** Defaults to going back in the enclosing navigator. */
  onBack?(): void;
}

export function ScreenHeader({ onBack, ...barProps }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);

  return (
    <HeaderBar
      {...barProps}
      leading={
        <IconButton
          icon={ArrowLeft}
          label={t('actions.back')}
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      }
    />
  );
}
