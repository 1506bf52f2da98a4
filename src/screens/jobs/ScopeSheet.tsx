import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/inputs/option';
import type { SheetProps } from '../../components/sheets/BottomSheet';
import { ChoiceSheet } from '../../components/sheets/ChoiceSheet';

/** One job, or the job together with the later jobs of its series. */
export type Scope = 'job' | 'series';

interface ScopeSheetProps extends SheetProps {
  /** A scope without a description is not offered. */
  descriptions: Record<Scope, string | undefined>;
  onSelect(scope: Scope): void;
}

export function ScopeSheet({ descriptions, ...sheetProps }: ScopeSheetProps): ReactElement {
  const { t } = useTranslation('jobs');
  const options: Option<Scope>[] = [
    { value: 'job', label: t('scope.job'), description: descriptions.job, icon: Calendar },
    { value: 'series', label: t('scope.series'), description: descriptions.series, icon: Repeat },
  ];

  return <ChoiceSheet {...sheetProps} options={options.filter(option => option.description)} />;
}
