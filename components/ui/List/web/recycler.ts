import type { Range, VirtualItem } from '@tanstack/react-virtual';

/** Reuses the elements of rows that scroll away for those that come. */
export function createRecycler() {
  let most = 0;
  let slots: (string | undefined)[] = [];

  return {
    /** The indexes to draw. Their number never falls, so one row leaves only as another comes. */
    range({ startIndex, endIndex, overscan, count }: Range): number[] {
      const end = Math.min(endIndex + overscan + 1, count);
      most = Math.max(most, end - Math.max(0, startIndex - overscan));
      const start = Math.max(0, end - most);
      return Array.from({ length: Math.min(most, count) }, (_, step) => start + step);
    },

    /** The row for each slot. A row keeps its slot, and a new one takes that of one that has left. */
    seat(rows: VirtualItem<string>[]) {
      const arriving = rows.filter(({ key }) => !slots.includes(key));
      const seated = slots
        .map((seat) => rows.find(({ key }) => key === seat) ?? arriving.shift())
        .concat(arriving);
      slots = seated.map((row) => row?.key);
      return seated;
    },
  };
}

/** Puts recycled elements back in reading order, without moving the one that has the focus. */
export function putInOrder(elements: Element[]) {
  if (elements.every((row, at) => row.nextElementSibling === (elements[at + 1] ?? null))) return;
  const still = Math.max(
    0,
    elements.findIndex((row) => row.contains(document.activeElement)),
  );
  elements[still]?.before(...elements.slice(0, still));
  elements[still]?.after(...elements.slice(still + 1));
}
