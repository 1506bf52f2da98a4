import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

type DiscardChangesSheetProps = Pick<ConfirmSheetProps, 'isVisible' | 'onClose' | 'onConfirm'>;

export function DiscardChangesSheet(sheetProps: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
