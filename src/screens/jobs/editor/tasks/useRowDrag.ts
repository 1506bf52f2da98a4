import { useRef, useState } from 'react';
import { Animated } from 'react-native';

import { findDropIndex } from '../../../../domain/list-order';

export interface RowDragProps {
  isDragged: boolean;
  translateY: Animated.Value | number;
  onHeightChange(height: number): void;
  onDrag(offset: number): void;
  onDrop(offset: number): void;
}

/** Drag-to-reorder for rows of any height. Returns a function that gives one row its props. */
export function useRowDrag(
  rowKeys: string[],
  onMove: (fromIndex: number, toIndex: number) => void,
): (rowKey: string) => RowDragProps {
  const heightsByKey = useRef(new Map<string, number>());
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [draggedKey, setDraggedKey] = useState<string | null>(null);
  const [dropIndex, setDropIndex] = useState(0);

  function getHeight(rowKey: string): number {
    return heightsByKey.current.get(rowKey) ?? 0;
  }

  /** Returns how far the row at `index` moves to make room for the dragged row. */
  function getDisplacement(index: number): number {
    if (draggedKey === null) {
      return 0;
    }
    const draggedIndex = rowKeys.indexOf(draggedKey);
    if (index > draggedIndex && index <= dropIndex) {
      return -getHeight(draggedKey);
    }
    return index < draggedIndex && index >= dropIndex ? getHeight(draggedKey) : 0;
  }

  return rowKey => {
    const index = rowKeys.indexOf(rowKey);
    const isDragged = rowKey === draggedKey;
    return {
      isDragged,
      translateY: isDragged ? dragOffset : getDisplacement(index),
      onHeightChange: height => heightsByKey.current.set(rowKey, height),
      onDrag(offset) {
        dragOffset.setValue(offset);
        setDraggedKey(rowKey);
        setDropIndex(findDropIndex(rowKeys.map(getHeight), index, offset));
      },
      onDrop(offset) {
        setDraggedKey(null);
        onMove(index, findDropIndex(rowKeys.map(getHeight), index, offset));
      },
    };
  };
}
