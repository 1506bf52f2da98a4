import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/badges/Chip';
import { CheckMark } from '../../components/icons/CheckMark';
import { ListRow } from '../../components/list-items/ListRow';
import type { ReassignmentCandidate } from '../../services/api/generated/types.gen';

interface CandidateRowProps {
  candidate: ReassignmentCandidate;
  isSelected: boolean;
  onSelect(workerId: string): void;
}

export function CandidateRow({ candidate, isSelected, onSelect }: CandidateRowProps): ReactElement {
  const { t } = useTranslation('roster');
  const isAvailable = candidate.is_available;

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      isDisabled={!isAvailable}
      title={candidate.worker_name}
      titleColor={isAvailable ? 'text' : 'textSecondary'}
      subtitle={t('reassignment.visits', { count: candidate.visit_count })}
      leading={<CheckMark isChecked={isSelected} />}
      trailing={
        isAvailable ? (
          <Chip icon={Check} tone="success" label={t('reassignment.free')} />
        ) : (
          <Chip
            icon={CalendarX}
            tone="warning"
            label={t('reassignment.clashes', { count: candidate.conflict_count })}
          />
        )
      }
      onPress={() => onSelect(candidate.worker_id)}
    />
  );
}
