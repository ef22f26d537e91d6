import type { FlashListRef } from '@shopify/flash-list';

/** The index of the entry that lies `y` below the top of the first. It searches from those in view. */
export function indexAt<Entry>(list: FlashListRef<Entry>, y: number): number {
  let index = Math.max(list.getFirstVisibleIndex(), 0);
  while (index > 0 && (list.getLayout(index)?.y ?? 0) > y) index--;
  while ((list.getLayout(index + 1)?.y ?? Infinity) <= y) index++;
  return index;
}
