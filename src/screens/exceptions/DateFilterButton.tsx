import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker } from '../../components/inputs/DatePicker';
import { SelectableChip } from '../../components/selectors/SelectableChip';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { DATE_PRESETS, type DateFilter } from './date-filter';

interface DateFilterButtonProps {
  value: DateFilter;
  today: string;
  onChange(value: DateFilter): void;
}

export function DateFilterButton({ value, today, onChange }: DateFilterButtonProps): ReactElement {
  const { t } = useTranslation('exceptions');
  const { formatDate } = useFormatters();
  const [openModal, setOpenModal] = useState<'presets' | 'picker' | null>(null);
  const closeModal = (): void => setOpenModal(null);

  return (
    <>
      <SelectableChip
        icon={Calendar}
        label={value.preset === null ? formatDate(value.date) : t(`dates.presets.${value.preset}`)}
        isSelected={value.preset !== 'any'}
        onPress={() => setOpenModal('presets')}
      />
      <ChoiceSheet
        isVisible={openModal === 'presets'}
        title={t('dates.title')}
        options={[
          ...DATE_PRESETS.map(preset => ({ value: preset, label: t(`dates.presets.${preset}`) })),
          { value: 'day', label: t('dates.day') },
        ]}
        value={value.preset ?? 'day'}
        onSelect={choice =>
          choice === 'day' ? setOpenModal('picker') : onChange({ preset: choice })
        }
        onClose={closeModal}
      />
      {openModal === 'picker' && (
        <DatePicker
          title={t('dates.day')}
          value={value.preset === null ? value.date : today}
          maximumDate={today}
          onChange={date => onChange({ preset: null, date })}
          onClose={closeModal}
        />
      )}
    </>
  );
}
