import type { ArticleEvent, Start } from './messages';
import { startArticle } from './program';

declare const ReactNativeWebView: { postMessage(message: string): void };

const post = (event: ArticleEvent): void => ReactNativeWebView.postMessage(JSON.stringify(event));

Object.assign(window, {
  openArticle(start: Start): void {
    const { signal } = new AbortController();
    const article = startArticle({ content: document.body, scroller: document.documentElement, signal, post }, start);
    Object.assign(window, { article });
    post({ type: 'ready' });
  },
});
