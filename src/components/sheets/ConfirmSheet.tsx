import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../buttons/PillButton';
import { TextButton } from '../buttons/TextButton';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { BottomSheet, type SheetProps } from './BottomSheet';

export interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the last confirmation failed. */
  errorMessage?: string;
  /** The sheet stays open until the caller clears `isVisible`. */
  onConfirm(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  errorMessage,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <PillButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <TextButton
            label={cancelLabel ?? t('actions.cancel')}
            color="text"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {children}
      <ErrorNotice message={errorMessage} />
    </BottomSheet>
  );
}
