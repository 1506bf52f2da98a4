import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { DatePicker } from '../../components/inputs/DatePicker';
import { PickerField } from '../../components/inputs/PickerField';
import { Grid } from '../../components/layout/Grid';
import { FilterChips } from '../../components/selectors/FilterChips';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useFormatters } from '../../hooks/useFormatters';
import {
  countPeriodDays,
  findPeriodPreset,
  findPeriodProblem,
  getPresetPeriod,
  MAX_PERIOD_DAY_COUNT,
  type Period,
  PERIOD_PRESETS,
} from '../../services/timesheets/period';

/** Fits a date with its year on one line. */
const MIN_FIELD_WIDTH = 160;
const DATE_FIELDS = [
  { name: 'fromDate', labelKey: 'from' },
  { name: 'toDate', labelKey: 'to' },
] as const;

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
  const { formatDate } = useFormatters();
  const [period, setPeriod] = useState(initialPeriod);
  const [editedField, setEditedField] = useState<(typeof DATE_FIELDS)[number] | null>(null);
  const problem = findPeriodProblem(period);
  const dayCount = countPeriodDays(period);

  // The picker is a modal too, so it replaces the sheet.
  if (editedField !== null) {
    return (
      <DatePicker
        title={t(editedField.labelKey)}
        value={period[editedField.name]}
        onChange={date => setPeriod({ ...period, [editedField.name]: date })}
        onClose={() => setEditedField(null)}
      />
    );
  }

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
        {DATE_FIELDS.map(field => (
          <PickerField
            key={field.name}
            icon={Calendar}
            label={t(field.labelKey)}
            valueText={formatDate(period[field.name])}
            isInvalid={field.name === 'toDate' && problem !== null}
            isOpen={false}
            onOpen={() => setEditedField(field)}
          />
        ))}
      </Grid>
    </BottomSheet>
  );
}
