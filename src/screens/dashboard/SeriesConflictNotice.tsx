import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { ListRow } from '../../components/list-items/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useListSeriesConflictsQuery } from '../../redux/api/roster-api';
import type { SeriesConflict } from '../../services/api/generated/types.gen';
import { DismissConflictSheet } from './DismissConflictSheet';
import { RetryNotice } from '../common/RetryNotice';
import { SeriesConflictSheet } from './SeriesConflictSheet';

export function SeriesConflictNotice({
  isErrorHidden,
}: {
  isErrorHidden: boolean;
}): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { data, isError } = useListSeriesConflictsQuery();
  const [firstConflict, ...laterConflicts] = data?.results ?? [];

  if (firstConflict !== undefined) {
    return <ConflictSummary conflicts={[firstConflict, ...laterConflicts]} />;
  }
  return isError && !isErrorHidden ? <RetryNotice title={t('conflicts.loadFailed')} /> : null;
}

/** Unmounts with the last conflict, which closes its sheets. */
function ConflictSummary({
  conflicts,
}: {
  conflicts: [SeriesConflict, ...SeriesConflict[]];
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const [conflictToDismiss, setConflictToDismiss] = useState<SeriesConflict | null>(null);
  const [firstConflict] = conflicts;

  function bookReplacement(seriesConflict: SeriesConflict): void {
    setIsListOpen(false);
    navigation.navigate('JobEditor', { seriesConflict });
  }

  return (
    <>
      <Card isFlush tone="warning">
        <ListRow
          icon={CalendarX}
          title={t('conflicts.notice', { count: conflicts.length })}
          titleColor="warning"
          subtitle={t('conflicts.summary', {
            client: firstConflict.client_name,
            date: formatDate(firstConflict.scheduled_start),
            count: conflicts.length - 1,
          })}
          subtitleColor="text"
          hasChevron
          onPress={() => setIsListOpen(true)}
        />
      </Card>
      <SeriesConflictSheet
        isVisible={isListOpen && conflictToDismiss === null}
        conflicts={conflicts}
        onBook={bookReplacement}
        onDismiss={setConflictToDismiss}
        onClose={() => setIsListOpen(false)}
      />
      {conflictToDismiss && (
        <DismissConflictSheet
          conflict={conflictToDismiss}
          onClose={() => setConflictToDismiss(null)}
        />
      )}
    </>
  );
}
