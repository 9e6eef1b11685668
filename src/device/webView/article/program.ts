import { screenTopOf, type ArticleDocument } from './document';
import { finder } from './find';
import { highlighter } from './highlights';
import type { ArticleCommand, ArticleEvent, Start } from './messages';
import { holdPlace } from './place';

const titleOf = (heading: Element): string => (heading.textContent ?? '').replace(/\s+/g, ' ').trim();

/** What runs beside an article's text: in the app's own document in a browser, and in the web view on a phone. */
export function startArticle(page: ArticleDocument, start: Start): (command: ArticleCommand) => void {
  const { content, scroller, signal, post } = page;
  const place = holdPlace(page, start, (position, moved) => post({ type: 'position', position, moved }));
  const find = finder(page, place);
  const paint = highlighter(page);
  const headings = Array.from(content.querySelectorAll('h1, h2, h3, h4')).filter(
    (heading) => titleOf(heading) && !heading.closest('article > header'),
  );

  function contents(): ArticleEvent {
    const levels = Array.from(new Set(headings.map((heading) => heading.tagName))).sort();
    const line = screenTopOf(scroller) + scroller.clientHeight / 3;
    return {
      type: 'contents',
      headings: headings.map((heading) => ({ title: titleOf(heading), depth: levels.indexOf(heading.tagName) })),
      current: headings.filter((heading) => heading.getBoundingClientRect().top < line).length - 1,
    };
  }

  function clicked(event: MouseEvent): void {
    const url = (event.target as Element).closest('a[href]')?.getAttribute('href');
    if (!url) return;
    event.preventDefault();
    const anchor = url.startsWith('#') && document.getElementById(url.slice(1));
    if (anchor) place.goTo(anchor);
    else post({ type: 'link', url });
  }
  content.addEventListener('click', clicked, { signal });

  return (command) => {
    switch (command.type) {
      case 'find':
        return post(find(command.text, command.step));
      case 'listContents':
        return post(contents());
      case 'highlight':
        return post(paint(command.highlights));
      case 'clearSelection':
        return getSelection()?.removeAllRanges();
      case 'show': {
        const element = document.getElementById(command.id);
        return element && place.show(element);
      }
      case 'goToHeading': {
        const heading = headings[command.index];
        return heading && place.goTo(heading);
      }
    }
  };
}
