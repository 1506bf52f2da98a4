import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from '../../components/selectors/PeriodSwitcher';
import {
  countPeriodDays,
  findPeriodPreset,
  type Period,
  shiftPeriod,
  WEEK_DAY_COUNT,
} from '../../services/timesheets/period';
import { formatPeriod } from './period-title';
import { PeriodSheet } from './PeriodSheet';

interface PeriodSelectorProps {
  period: Period;
  today: string;
  onChange(period: Period): void;
}

export function PeriodSelector({ period, today, onChange }: PeriodSelectorProps): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'period' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const preset = findPeriodPreset(period, today);
  const dayCount = countPeriodDays(period);

  function selectPeriod(newPeriod: Period): void {
    setIsSheetOpen(false);
    onChange(newPeriod);
  }

  return (
    <>
      <PeriodSwitcher
        unit={dayCount === WEEK_DAY_COUNT ? 'week' : 'period'}
        title={formatPeriod(period, today)}
        subtitle={preset ? t(`presets.${preset}`) : t('dayCount', { count: dayCount })}
        isNextDisabled={period.toDate >= today}
        onPrevious={() => onChange(shiftPeriod(period, -1))}
        onNext={() => onChange(shiftPeriod(period, 1))}
        onTitlePress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PeriodSheet
          initialPeriod={period}
          today={today}
          onSelect={selectPeriod}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
