import type { FlaggedEvent } from '../../services/api/generated/types.gen';

export type ExceptionSheetKind = 'details' | 'query' | 'accept' | 'pin';

/** Holds the event itself, so that a typed comment survives the event leaving its list. */
export interface OpenExceptionSheet {
  kind: ExceptionSheetKind;
  event: FlaggedEvent;
}

/** Each sheet is open while it is mounted. */
export interface ExceptionSheetProps {
  event: FlaggedEvent;
  onClose(): void;
}

export interface ExceptionActionProps {
  event: FlaggedEvent;
  onOpenSheet(kind: ExceptionSheetKind): void;
}
