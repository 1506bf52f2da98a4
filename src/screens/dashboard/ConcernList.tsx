import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/buttons/TextButton';
import { usePagedRows } from '../../hooks/usePagedRows';
import { useListConcernsInfiniteQuery } from '../../redux/api/concerns-api';
import { useAppSelector } from '../../redux/hooks';
import type { OpenConcern } from '../../services/api/generated/types.gen';
import { RetryNotice } from '../common/RetryNotice';
import { ConcernCard } from './ConcernCard';
import { ResolveConcernSheet } from './ResolveConcernSheet';

const INITIAL_VISIBLE_COUNT = 2;
const VISIBLE_COUNT_STEP = 10;

interface ConcernListProps {
  nowMs: number;
  isErrorHidden: boolean;
}

/** The open concerns, newest first. Older ones are collapsed, so that the jobs stay in reach. */
export function ConcernList({ nowMs, isErrorHidden }: ConcernListProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const query = useListConcernsInfiniteQuery();
  const data = useAppSelector(state => state.concerns);
  const { rows: concerns, loadNextPage } = usePagedRows({ ...query, data });
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  const [selectedConcern, setSelectedConcern] = useState<OpenConcern | null>(null);
  const hiddenCount = concerns.length - visibleCount;

  function showMoreConcerns(): void {
    setVisibleCount(visibleCount + VISIBLE_COUNT_STEP);
    loadNextPage();
  }

  return (
    <>
      {query.isError && !isErrorHidden && <RetryNotice title={t('concerns.loadFailed')} />}
      {concerns.slice(0, visibleCount).map(concern => (
        <ConcernCard
          key={concern.id}
          concern={concern}
          nowMs={nowMs}
          onResolve={() => setSelectedConcern(concern)}
        />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          icon={ChevronDown}
          color="danger"
          label={t('concerns.showMore', { count: hiddenCount })}
          onPress={showMoreConcerns}
        />
      )}
      {hiddenCount <= 0 && concerns.length > INITIAL_VISIBLE_COUNT && (
        <TextButton
          icon={ChevronUp}
          color="textSecondary"
          label={t('concerns.showFewer')}
          onPress={() => setVisibleCount(INITIAL_VISIBLE_COUNT)}
        />
      )}
      {selectedConcern && (
        <ResolveConcernSheet concern={selectedConcern} onClose={() => setSelectedConcern(null)} />
      )}
    </>
  );
}
