import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import type { PeopleFilter } from './usePeopleFilter';

export interface PeopleEmptyStateProps {
  section: 'clients' | 'workers';
  filter: PeopleFilter;
  onAdd(): void;
}

export function PeopleEmptyState({ section, filter, onAdd }: PeopleEmptyStateProps): ReactElement {
  const { t } = useTranslation('people');

  if (filter.search !== '') {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('list.noMatches')}
        message={t('list.noMatchesMessage', { filter: t(`${section}.inactive`) })}
      />
    );
  }
  if (filter.status === 'inactive') {
    return (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title={t(`${section}.noInactive`)}
        message={t(`${section}.noInactiveMessage`)}
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={t(`${section}.empty`)}
      message={t(`${section}.emptyMessage`)}
      action={{ label: t(`${section}.emptyAction`), onPress: onAdd }}
    />
  );
}
