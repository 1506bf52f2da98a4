import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/buttons/TextButton';
import { Row } from '../../components/layout/Row';
import type { EventSelection } from './useEventSelection';

export function SelectionControls({ selection }: { selection: EventSelection }): ReactElement {
  const { t } = useTranslation(['exceptions', 'common']);
  const { isActive, isAllSelected, selectAll, selectNone, endSelection } = selection;

  if (!isActive) {
    return (
      <TextButton isCompact icon={ListChecks} label={t('selection.start')} onPress={selectNone} />
    );
  }
  return (
    <Row isWrapping gap="lg">
      <TextButton
        isCompact
        label={t(isAllSelected ? 'selection.clear' : 'selection.selectAll')}
        onPress={isAllSelected ? selectNone : selectAll}
      />
      <TextButton
        isCompact
        color="text"
        label={t('common:actions.cancel')}
        onPress={endSelection}
      />
    </Row>
  );
}
