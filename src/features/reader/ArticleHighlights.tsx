import { useLingui } from '@lingui/react/macro';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { MAX_HIGHLIGHT_LENGTH, type BookmarkId, type Highlight, type Quote } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { showToast } from '@/ui';
import { ArticleHighlightsSheet } from '@/features/highlights/ArticleHighlightsSheet';
import { EditHighlightSheet, NoteSheet } from '@/features/highlights/NoteSheet';
import { useHighlightEdits } from '@/features/highlights/useHighlightEdits';
import { useArticleEvents, type Channel } from './articleChannel';
import { SelectionBar } from './SelectionBar';

interface ArticleHighlightsProps {
  bookmarkId: BookmarkId;
  channel: Channel;
  /** The id of a highlight to show first. */
  startAt: string | undefined;
  isListed: boolean;
  onCloseList(): void;
}

type Open = { sheet: 'new'; quote: Quote } | { sheet: 'edit'; highlight: Highlight };

/** Highlighting in the article view. Its buttons float over its parent. */
export function ArticleHighlights(props: ArticleHighlightsProps): ReactNode {
  const { bookmarkId, channel, startAt, isListed, onCloseList } = props;
  const { send } = channel;
  const { t, i18n } = useLingui();
  const { readingSync } = useWorkspace();
  const edits = useHighlightEdits();
  const [selected, setSelected] = useState<Quote | null>(null);
  const [isLow, setIsLow] = useState(false);
  const [open, setOpen] = useState<Open>();
  const [missing, setMissing] = useState<string[]>([]);
  const started = useRef<string>(undefined);
  const { data: highlights } = useLibraryQuery(
    ['highlights'],
    ['articleHighlights', bookmarkId],
    async (workspace) => (await workspace.highlights.list({ bookmarkId }))[0]?.highlights ?? [],
  );
  const close = (): void => setOpen(undefined);
  const show = (id: string): void => send({ type: 'show', id: `highlight-${id}` });

  const paint = useCallback(() => {
    const shown = highlights?.map(({ id, text, before, after, at, note }) => ({
      id,
      quote: { text, before, after, at },
      hasNote: note !== '',
    }));
    if (shown) send({ type: 'highlight', highlights: shown });
  }, [highlights, send]);

  // The timer lets the last position be stored first.
  useEffect(() => () => void setTimeout(readingSync.send), [readingSync, bookmarkId]);

  useArticleEvents(channel, (event) => {
    if (event.type === 'ready') {
      setSelected(null);
      paint();
    } else if (event.type === 'selection') {
      setSelected(event.quote);
      setIsLow(event.isLow);
    } else if (event.type === 'highlightTapped') {
      const highlight = highlights?.find(({ id }) => id === event.id);
      if (highlight) setOpen({ sheet: 'edit', highlight });
    } else if (event.type === 'highlighted') {
      setMissing(event.missing);
      if (!startAt || started.current === startAt) return;
      started.current = startAt;
      if (event.missing.includes(startAt)) showToast(t`That passage is not in this copy of the article`);
      else show(startAt);
    }
  });
  useEffect(paint, [paint, startAt]);

  function takeSelection(quote: Quote, then: () => unknown): void {
    const limit = i18n.number(MAX_HIGHLIGHT_LENGTH);
    if (quote.text.length > MAX_HIGHLIGHT_LENGTH) return showToast(t`A highlight can have up to ${limit} characters`);
    setSelected(null);
    send({ type: 'clearSelection' });
    then();
  }

  return (
    <>
      {selected && (
        <SelectionBar
          atTop={isLow}
          onHighlight={() => takeSelection(selected, () => edits.add(bookmarkId, selected, ''))}
          onNote={() => takeSelection(selected, () => setOpen({ sheet: 'new', quote: selected }))}
        />
      )}
      {open?.sheet === 'new' && (
        <NoteSheet
          text={open.quote.text}
          note=""
          onSave={(note) => edits.add(bookmarkId, open.quote, note)}
          onClose={close}
        />
      )}
      {open?.sheet === 'edit' && <EditHighlightSheet highlight={open.highlight} onClose={close} />}
      {isListed && !open && (
        <ArticleHighlightsSheet
          bookmarkId={bookmarkId}
          highlights={highlights ?? []}
          missing={missing}
          onShow={({ id }) => {
            onCloseList();
            show(id);
          }}
          onEdit={(highlight) => setOpen({ sheet: 'edit', highlight })}
          onClose={onCloseList}
        />
      )}
    </>
  );
}
