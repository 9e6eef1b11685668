import type { Locator } from 'playwright-core';

/** Selects from the first `from` to the end of the `to` after it, across any tags. */
export const selectText = (root: Locator, from: string, to = from) =>
  root.evaluate(
    (element, [first, last]) => {
      const start = element.textContent.indexOf(first);
      const ends = [start + 1, element.textContent.indexOf(last, start) + last.length];
      const [opening, closing] = ends.map((offset): [Node, number] => {
        const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
        while (offset > walker.nextNode().textContent.length) offset -= walker.currentNode.textContent.length;
        return [walker.currentNode, offset];
      });
      getSelection().setBaseAndExtent(opening[0], opening[1] - 1, ...closing);
    },
    [from, to],
  );
