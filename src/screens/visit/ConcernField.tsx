import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '../../components/list-items/CheckboxRow';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ToggleRow } from '../../components/list-items/ToggleRow';
import type { Concern } from '../../services/api/generated/types.gen';

interface ConcernFieldProps {
  value: Concern | null;
  onChange(value: Concern | null): void;
}

export function ConcernField({ value, onChange }: ConcernFieldProps): ReactElement {
  const { t } = useTranslation('visit');

  return (
    <ListGroup>
      <ToggleRow
        icon={TriangleAlert}
        iconColor={value === null ? 'textSecondary' : 'warning'}
        title={t('concern.title')}
        subtitle={value === null ? undefined : t('concern.subtitle')}
        value={value !== null}
        onChange={isConcern => onChange(isConcern ? 'general' : null)}
      />
      {value !== null && (
        <CheckboxRow
          title={t('concern.no_answer')}
          value={value === 'no_answer'}
          onChange={isChecked => onChange(isChecked ? 'no_answer' : 'general')}
        />
      )}
    </ListGroup>
  );
}
