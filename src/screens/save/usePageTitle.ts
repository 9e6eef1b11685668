import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../../state/workspace';

interface Lookup {
  url: string;
  title: Promise<string | null>;
  request: AbortController;
}

export interface PageTitle {
  fetching: boolean;
  /** Fetches the title, in place of any earlier link's. */
  lookUp(url: string): void;
  /** The title of a link that was saved without one. This fetch outlives the form. */
  handOver(url: string): Promise<string | null>;
}

export function usePageTitle(onTitle: (title: string, url: string) => void): PageTitle {
  const { fetchTitle } = useWorkspace();
  const lookup = useRef<Lookup>(null);
  const [fetching, setFetching] = useState(false);
  useEffect(() => () => lookup.current?.request.abort(), []);

  return {
    fetching,
    lookUp(url) {
      if (lookup.current?.url === url) return;
      lookup.current?.request.abort();
      const request = new AbortController();
      const started = { url, request, title: fetchTitle(url, request.signal).catch(() => null) };
      lookup.current = started;
      setFetching(true);
      void started.title.then((title) => {
        if (lookup.current !== started) return;
        setFetching(false);
        if (title) onTitle(title, url);
      });
    },
    handOver(url) {
      const running = lookup.current;
      if (running?.url !== url) return fetchTitle(url);
      lookup.current = null;
      return running.title;
    },
  };
}
