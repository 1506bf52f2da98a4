import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';

interface AttachmentPagerProps {
  index: number;
  count: number;
  onChange(index: number): void;
}

export function AttachmentPager({ index, count, onChange }: AttachmentPagerProps): ReactElement {
  const { t } = useTranslation('attachments');

  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('viewer.previous')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Typography aria-live="polite" weight="medium">
        {t('viewer.position', { number: index + 1, total: count })}
      </Typography>
      <IconButton
        icon={ChevronRight}
        label={t('viewer.next')}
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
