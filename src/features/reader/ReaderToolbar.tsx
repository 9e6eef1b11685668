import { useLingui } from '@lingui/react/macro';
import type { ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import type { TitledLink } from '@/device/types';
import type { WebPageHandle } from '@/device/webView/types';
import { IconButton, makeStyles, useBackButton, useToastClearance } from '@/ui';
import { linkActions } from '@/features/bookmark/linkActions';
import { AppearanceButton } from './AppearanceButton';
import type { Reading } from './useReading';

export const TOOLBAR_HEIGHT = 56;

interface ReaderToolbarProps {
  /** The page on show, which is not the bookmark's once a link has been followed. */
  link: TitledLink;
  reading: Reading;
  page: RefObject<WebPageHandle | null>;
  /** Given while there is an article on show. */
  onContents?(): void;
  /** The last button. */
  children: ReactNode;
}

export function ReaderToolbar({ link, reading, page, onContents, children }: ReaderToolbarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  useToastClearance(TOOLBAR_HEIGHT);
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {reading.view === 'article' ? (
          <>
            <AppearanceButton />
            <IconButton
              icon="format-list-bulleted"
              label={t`Contents`}
              disabled={!onContents}
              onPress={() => onContents?.()}
            />
          </>
        ) : (
          <HistoryButtons reading={reading} page={page} />
        )}
        <IconButton icon="alarm" label={t`Add task`} onPress={() => linkActions.addTask(link)} />
        <IconButton icon="share-variant-outline" label={t`Share`} onPress={() => linkActions.share(link)} />
        <IconButton icon="open-in-new" label={t`Open in browser`} onPress={() => linkActions.openInBrowser(link)} />
        {children}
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

const useStyles = makeStyles((colors) => ({
  bar: { height: TOOLBAR_HEIGHT, alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.hairline },
  buttons: {
    flex: 1,
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
}));
