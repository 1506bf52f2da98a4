import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/cards/Card';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Typography } from '../../../components/texts/Typography';

export function CareNotes({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('schedule');

  return text === '' ? null : (
    <>
      <SectionHeader title={t('detail.careNotes')} />
      <Card>
        <Typography>{text}</Typography>
      </Card>
    </>
  );
}
