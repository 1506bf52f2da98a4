import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';

export function DeletedJobState(): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();

  return (
    <ScrollScreen header={<ScreenHeader title={t('title.view')} />}>
      <EmptyState
        icon={CalendarX}
        tone="neutral"
        title={t('locked.deleted')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}
