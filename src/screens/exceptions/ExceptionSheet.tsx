import type { ReactElement } from 'react';

import { ClientPinSheet } from './ClientPinSheet';
import type { ExceptionActionProps, ExceptionSheetKind, ExceptionSheetProps } from './sheet-props';
import { ExceptionDetailSheet } from './ExceptionDetailSheet';
import { ReviewCommentSheet } from './ReviewCommentSheet';

export function ExceptionSheet({
  kind,
  onOpenSheet,
  ...sheetProps
}: ExceptionSheetProps & ExceptionActionProps & { kind: ExceptionSheetKind }): ReactElement {
  switch (kind) {
    case 'details':
      return <ExceptionDetailSheet {...sheetProps} onOpenSheet={onOpenSheet} />;
    case 'pin':
      return <ClientPinSheet {...sheetProps} />;
    default:
      return <ReviewCommentSheet {...sheetProps} action={kind} />;
  }
}
