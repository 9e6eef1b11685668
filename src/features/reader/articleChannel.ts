import { useEffectEvent, useLayoutEffect } from 'react';
import type { ArticleCommand, ArticleEvent } from '@/device/webView/article/messages';
import type { ArticleViewHandle } from '@/device/webView/types';

/** Lets each part around the article view talk to it, so that scrolling draws nothing but the progress line. */
export interface Channel {
  attach(view: ArticleViewHandle | null): void;
  receive(event: ArticleEvent): void;
  send(command: ArticleCommand): void;
  subscribe(listener: (event: ArticleEvent) => void): () => void;
}

export function createChannel(): Channel {
  const listeners = new Set<(event: ArticleEvent) => void>();
  let view: ArticleViewHandle | null = null;
  return {
    attach: (handle) => void (view = handle),
    receive: (event) => listeners.forEach((listener) => listener(event)),
    send: (command) => view?.send(command),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useArticleEvents(channel: Channel, listener: (event: ArticleEvent) => void): void {
  const hear = useEffectEvent(listener);
  // A layout effect, since in a browser the view reports its place before the first paint.
  useLayoutEffect(() => channel.subscribe((event) => hear(event)), [channel]);
}
