import type { FlaggedEvent } from '../../services/api/generated/types.gen';

export type ExceptionSheetKind = 'details' | 'query' | 'accept' | 'pin';

/** Each sheet is open while it is mounted. */
export interface ExceptionSheetProps {
  event: FlaggedEvent;
  onClose(): void;
}

export interface ExceptionActionProps {
  event: FlaggedEvent;
  onOpenSheet(kind: ExceptionSheetKind): void;
}
