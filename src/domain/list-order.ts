export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

/** Returns the index of the row at `fromIndex` after a drag of `offset`, negative for upwards. */
export function findDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  const direction = offset < 0 ? -1 : 1;
  const neighborHeights =
    direction < 0 ? rowHeights.slice(0, fromIndex).reverse() : rowHeights.slice(fromIndex + 1);
  let remainingDistance = Math.abs(offset);
  let dropIndex = fromIndex;
  for (const height of neighborHeights) {
    if (remainingDistance <= height / 2) {
      break;
    }
    remainingDistance -= height;
    dropIndex += direction;
  }
  return dropIndex;
}
