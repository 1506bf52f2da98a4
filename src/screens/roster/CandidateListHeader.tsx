import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { SearchField } from '../../components/inputs/SearchField';
import { Typography } from '../../components/texts/Typography';
import type { ReassignmentCandidate } from '../../services/api/generated/types.gen';

const MIN_SEARCHABLE_COUNT = 10;

interface CandidateListHeaderProps {
  candidates: ReassignmentCandidate[];
  search: string;
  onSearchChange(search: string): void;
}

export function CandidateListHeader({
  candidates,
  search,
  onSearchChange,
}: CandidateListHeaderProps): ReactElement {
  const { t } = useTranslation('roster');
  const hasAvailableCandidate = candidates.some(candidate => candidate.is_available);

  return (
    <>
      <SectionHeader title={t('reassignment.candidates')} />
      {hasAvailableCandidate && (
        <Typography variant="label" color="textSecondary">
          {t('reassignment.order')}
        </Typography>
      )}
      {!hasAvailableCandidate && candidates.length > 0 && (
        <NoticeCard
          isAlert
          tone="warning"
          icon={TriangleAlert}
          message={t('reassignment.noneFree')}
        />
      )}
      {(candidates.length >= MIN_SEARCHABLE_COUNT || search !== '') && (
        <SearchField
          label={t('reassignment.search')}
          value={search}
          onChangeText={onSearchChange}
        />
      )}
    </>
  );
}
