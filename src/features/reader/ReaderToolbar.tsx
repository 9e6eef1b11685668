import { useLingui } from '@lingui/react/macro';
import type { ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import type { TitledLink } from '@/device/types';
import type { WebPageHandle } from '@/device/webView/types';
import { setPreferences, usePreferences } from '@/features/common/preferences';
import { IconButton, makeStyles, useBackButton, useToastClearance } from '@/ui';
import { linkActions } from '@/features/bookmark/linkActions';
import { TEXT_SIZES } from './articleStyle';
import type { Reading } from './useReading';

const HEIGHT = 56;

interface ReaderToolbarProps {
  /** The page on show, which is not the bookmark's once a link has been followed. */
  link: TitledLink;
  reading: Reading;
  page: RefObject<WebPageHandle | null>;
  onShowPage(): void;
}

export function ReaderToolbar({ link, reading, page, onShowPage }: ReaderToolbarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  useToastClearance(HEIGHT);
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {reading.view === 'article' ? <TextSizeButtons /> : <HistoryButtons reading={reading} page={page} />}
        <View style={styles.toggle}>
          {reading.view === 'article' ? (
            <IconButton icon="web" tone="primary" label={t`Live page`} onPress={onShowPage} />
          ) : (
            <IconButton icon="text-box-outline" tone="primary" label={t`Article view`} onPress={reading.showArticle} />
          )}
        </View>
        <IconButton icon="alarm" label={t`Add task`} onPress={() => linkActions.addTask(link)} />
        <IconButton icon="share-variant-outline" label={t`Share`} onPress={() => linkActions.share(link)} />
        <IconButton icon="open-in-new" label={t`Open in browser`} onPress={() => linkActions.openInBrowser(link)} />
      </View>
    </View>
  );
}

function HistoryButtons({ reading, page }: Pick<ReaderToolbarProps, 'reading' | 'page'>): ReactNode {
  const { t } = useLingui();
  const { status, history, link } = reading.visit;
  const inHistory = status === 'live' && history.canGoBack;
  // A link that was followed from the article leads back to it.
  const canGoBack = inHistory || link !== null;
  const goBack = (): void => (inHistory ? page.current?.goBack() : reading.showArticle());
  useBackButton(goBack, canGoBack);
  return (
    <>
      <IconButton icon="chevron-left" label={t`Previous page`} disabled={!canGoBack} onPress={goBack} />
      <IconButton
        icon="chevron-right"
        label={t`Next page`}
        disabled={status !== 'live' || !history.canGoForward}
        onPress={() => page.current?.goForward()}
      />
    </>
  );
}

function TextSizeButtons(): ReactNode {
  const { t } = useLingui();
  const size = usePreferences((preferences) => preferences.readerTextSize);
  const stepTo = (next: number | undefined) => ({
    disabled: next === undefined,
    onPress: () => setPreferences({ readerTextSize: next ?? size }),
  });
  const smaller = TEXT_SIZES.filter((step) => step < size).pop();
  const larger = TEXT_SIZES.find((step) => step > size);
  return (
    <>
      <IconButton icon="format-font-size-decrease" label={t`Smaller text`} {...stepTo(smaller)} />
      <IconButton icon="format-font-size-increase" label={t`Larger text`} {...stepTo(larger)} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { height: HEIGHT, alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.hairline },
  buttons: {
    flex: 1,
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  toggle: { borderRadius: 24, backgroundColor: colors.tonal },
}));
