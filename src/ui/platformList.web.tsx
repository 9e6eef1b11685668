import { useImperativeHandle, useLayoutEffect, useRef, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const PLATFORM_LIST = {
  // Recycling leaves cells in any order in the document, which is the order that Tab and a screen reader follow.
  CellRendererComponent: OrderedCell,
  // Rows that are drawn together share one layout and one paint. Android could drop the last event of a scroll.
  scrollEventThrottle: 48,
};

const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();

const REST_MS = 100;
let scrolledAt = -Infinity;
addEventListener('scroll', () => (scrolledAt = performance.now()), true);

function OrderedCell({ index, ref, ...view }: ViewProps & { index: number; ref: Ref<unknown> }): ReactNode {
  const cell = useRef<ComponentRef<typeof View> & HTMLElement>(null);
  useImperativeHandle(ref, () => cell.current, []);
  useLayoutEffect(() => {
    const list = cell.current?.parentElement;
    if (!cell.current || !list) return;
    indexes.set(cell.current, index);
    if (!unsorted.has(list)) queueMicrotask(() => sortAtRest(list));
    unsorted.add(list);
  }, [index]);
  return <View {...view} ref={cell} style={[styles.cell, view.style]} />;
}

// A change in one cell then costs no work in the others.
const styles = StyleSheet.create({ cell: { contain: 'content' } as object });

const precedes = (a: Element, b: Element): boolean =>
  !!(a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING);

/** A cell that is moved is laid out anew, so none is in a scroll, unless the keyboard is what scrolls. */
function sortAtRest(list: Element): void {
  if (performance.now() - scrolledAt < REST_MS && !list.querySelector(':focus-visible'))
    setTimeout(() => sortAtRest(list), REST_MS);
  else sortCells(list);
}

/** Works outwards from a cell that stays, because one that is moved loses the focus. */
function sortCells(list: Element): void {
  unsorted.delete(list);
  const cells = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const stays = focused < 0 ? cells.length >> 1 : focused;
  for (let at = stays - 1; at >= 0; at--) {
    if (!precedes(cells[at]!, cells[at + 1]!)) cells[at + 1]!.before(cells[at]!);
  }
  for (let at = stays + 1; at < cells.length; at++) {
    if (!precedes(cells[at - 1]!, cells[at]!)) cells[at - 1]!.after(cells[at]!);
  }
}
