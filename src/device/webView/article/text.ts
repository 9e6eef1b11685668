/** Offsets into the `textContent` of the article, which marks do not change. */
export interface Span {
  start: number;
  end: number;
}

export function textNodes(root: Element): Text[] {
  const walker = root.ownerDocument.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  return nodes;
}

/** Wraps each span in marks, one for each element that it crosses. The spans are in order and do not overlap. */
export function mark(root: Element, spans: readonly Span[], className: string): HTMLElement[][] {
  const marks = spans.map((): HTMLElement[] => []);
  let [offset, next] = [0, 0];
  for (let node of textNodes(root)) {
    const end = offset + node.length;
    // A formula can hold no mark, nor can the blanks between a table's rows.
    const markable = !node.parentElement?.closest('math') && !node.parentElement?.matches('table, thead, tbody, tr');
    for (let span = spans[next]; span && span.start < end; span = spans[++next]) {
      if (markable) {
        const inside = node.splitText(Math.max(0, span.start - offset));
        offset += node.length;
        node = inside.splitText(Math.min(span.end, end) - offset);
        offset += inside.length;
        const element = Object.assign(root.ownerDocument.createElement('mark'), { className });
        inside.replaceWith(element);
        element.append(inside);
        marks[next]?.push(element);
      }
      if (span.end > end) break;
    }
    offset = end;
  }
  return marks;
}

export const unwrap = (element: Element): void => element.replaceWith(...Array.from(element.childNodes));

export function unmark(root: Element, className: string): void {
  root.querySelectorAll(`mark.${className}`).forEach(unwrap);
  root.normalize();
}
