import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '../texts/Typography';

interface CharacterCounterProps {
  text: string;
  /** In Unicode code points, as the server counts. */
  characterLimit: number;
}

export function CharacterCounter({ text, characterLimit }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const characterCount = Array.from(text).length;
  const isOverLimit = characterCount > characterLimit;

  return (
    <Typography
      variant="label"
      weight={isOverLimit ? 'bold' : 'regular'}
      color={isOverLimit ? 'danger' : 'textSecondary'}
    >
      {t('fields.characterCount', { characterCount, characterLimit })}
    </Typography>
  );
}
