import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { DateField } from '../../components/inputs/DateField';
import { Grid } from '../../components/layout/Grid';
import { FilterChips } from '../../components/selectors/FilterChips';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import {
  countPeriodDays,
  findPeriodPreset,
  findPeriodProblem,
  getPresetPeriod,
  MAX_PERIOD_DAY_COUNT,
  type Period,
  PERIOD_PRESETS,
} from '../../services/timesheets/period';
import { ErrorNotice } from '../visit/ErrorNotice';

/** Fits a date with its year on one line. */
const MIN_FIELD_WIDTH = 160;

interface PeriodSheetProps {
  initialPeriod: Period;
  today: string;
  onSelect(period: Period): void;
  onClose(): void;
}

/** Open while mounted. A preset applies at once; custom dates apply on confirmation. */
export function PeriodSheet({
  initialPeriod,
  today,
  onSelect,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation('timesheets', { keyPrefix: 'period' });
  const [period, setPeriod] = useState(initialPeriod);
  const problem = findPeriodProblem(period);
  const dayCount = countPeriodDays(period);

  return (
    <BottomSheet
      isVisible
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          {problem && (
            <ErrorNotice
              message={t(`problems.${problem}`, { dayCount, limit: MAX_PERIOD_DAY_COUNT })}
            />
          )}
          <PillButton
            label={t('confirm')}
            isDisabled={problem !== null}
            onPress={() => onSelect(period)}
          />
        </>
      }
    >
      <FilterChips
        label={t('presetsLabel')}
        options={PERIOD_PRESETS.map(value => ({ value, label: t(`presets.${value}`) }))}
        value={findPeriodPreset(period, today) ?? null}
        onChange={preset => onSelect(getPresetPeriod(preset, today))}
      />
      <Grid minCellWidth={MIN_FIELD_WIDTH}>
        <DateField
          label={t('from')}
          value={period.fromDate}
          onChange={fromDate => setPeriod({ ...period, fromDate })}
        />
        <DateField
          label={t('to')}
          value={period.toDate}
          isInvalid={problem !== null}
          onChange={toDate => setPeriod({ ...period, toDate })}
        />
      </Grid>
    </BottomSheet>
  );
}
