import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useBackButton } from '../../hooks/useBackButton';

/** The limit of `POST /exceptions/accept`. */
export const MAX_SELECTED_COUNT = 200;

export interface EventSelection {
  isActive: boolean;
  /** Only listed events: one that another coordinator reviews leaves the selection. */
  selectedIds: string[];
  isAllSelected: boolean;
  /** Enters selection mode, with nothing selected. */
  selectNone(): void;
  selectAll(): void;
  toggleEvent(eventId: string): void;
  endSelection(): void;
}

export function useEventSelection(events: { id: string }[]): EventSelection {
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const listedIds = events.map(event => event.id);
  const selectedIds = listedIds.filter(eventId => checkedIds?.includes(eventId));
  const isActive = checkedIds !== null && events.length > 0;
  const isFocused = useIsFocused();
  const endSelection = (): void => setCheckedIds(null);
  useBackButton(endSelection, isActive && isFocused);

  return {
    isActive,
    selectedIds,
    isAllSelected: selectedIds.length >= Math.min(listedIds.length, MAX_SELECTED_COUNT),
    selectNone: () => setCheckedIds([]),
    selectAll: () => setCheckedIds(listedIds.slice(0, MAX_SELECTED_COUNT)),
    toggleEvent: eventId =>
      setCheckedIds(
        selectedIds.includes(eventId)
          ? selectedIds.filter(id => id !== eventId)
          : [...selectedIds, eventId],
      ),
    endSelection,
  };
}
