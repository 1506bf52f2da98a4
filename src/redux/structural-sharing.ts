import { current, isDraft } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

/** Returns `newValue` with the references of `oldValue` wherever they are equal, to avoid renders. */
export function reuseUnchangedParts<Value>(oldValue: unknown, newValue: Value): Value {
  return copyWithStructuralSharing(isDraft(oldValue) ? current(oldValue) : oldValue, newValue);
}

/** Stores each of `rows` unless the stored row has a later `updated_at`. */
export function mergeVersionedRows<Row extends { id: string; updated_at: string }>(
  rowsById: Record<string, Row>,
  rows: Row[],
): void {
  for (const row of rows) {
    const storedRow = rowsById[row.id];
    if (!storedRow || Date.parse(row.updated_at) >= Date.parse(storedRow.updated_at)) {
      rowsById[row.id] = reuseUnchangedParts(storedRow, row);
    }
  }
}
