import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/buttons/TextButton';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Row } from '../../components/layout/Row';
import { IconText } from '../../components/texts/IconText';
import type { JobFilter } from '../../domain/day-overview';

interface FilterStatusProps {
  filter: JobFilter;
  onClear(): void;
}

export function FilterStatus({ filter, onClear }: FilterStatusProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const text = t(`filter.active.${filter}`);
  useAnnouncement(text);

  return (
    <Row isWrapping justify="space-between">
      <IconText icon={ListFilter} text={text} />
      <TextButton isCompact label={t('filter.clear')} onPress={onClear} />
    </Row>
  );
}
