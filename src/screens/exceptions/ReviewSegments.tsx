import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/selectors/SegmentedControl';
import type { DateRange } from '../../domain/date-range';
import { type ReviewStatus, useGetExceptionCountsQuery } from '../../redux/api/exceptions-api';

interface ReviewSegmentsProps {
  value: ReviewStatus;
  range: Partial<DateRange>;
  onChange(value: ReviewStatus): void;
}

export function ReviewSegments({ value, range, onChange }: ReviewSegmentsProps): ReactElement {
  const { t } = useTranslation('exceptions');
  const { currentData: counts } = useGetExceptionCountsQuery(range);

  function getLabelWithCount(review: 'pending' | 'queried'): string {
    const label = t(`segments.${review}`);
    return counts?.[review] ? t('segments.withCount', { label, count: counts[review] }) : label;
  }

  return (
    <SegmentedControl
      label={t('segments.label')}
      options={[
        { value: 'pending', label: getLabelWithCount('pending') },
        { value: 'queried', label: getLabelWithCount('queried') },
        { value: 'accepted', label: t('segments.accepted') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
