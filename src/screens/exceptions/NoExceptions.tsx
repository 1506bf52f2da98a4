import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import type { ReviewStatus } from '../../redux/api/exceptions-api';

const ICONS = {
  pending: ShieldCheck,
  queried: MessagesSquare,
  accepted: CheckCheck,
  filtered: CalendarSearch,
};

interface NoExceptionsProps {
  review: ReviewStatus;
  isFiltered: boolean;
  onClearFilter(): void;
}

export function NoExceptions({
  review,
  isFiltered,
  onClearFilter,
}: NoExceptionsProps): ReactElement {
  const { t } = useTranslation('exceptions');
  const variant = isFiltered ? 'filtered' : review;

  return (
    <EmptyState
      icon={ICONS[variant]}
      title={t(`empty.${variant}.title`)}
      message={t(`empty.${variant}.message`)}
      action={isFiltered ? { label: t('dates.clear'), onPress: onClearFilter } : undefined}
    />
  );
}
