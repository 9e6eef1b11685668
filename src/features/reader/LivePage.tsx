import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebPageHandle } from '@/device/webView/types';
import { WebPage } from '@/device/webView/WebPage';
import { Banner, ProgressBar } from '@/ui';
import { COPY_PROBLEMS } from '@/features/offline/copyProblems';
import type { Reading } from './useReading';

/** The bar starts with something to show, so that a silent server does not look like a dead tap. */
const FIRST_PROGRESS = 0.1;

/** A page without an article is nothing to remark on. These are, since the user may count on a copy. */
const WORTH_SAYING = ['pdf', 'media', 'notAPage', 'tooLarge', 'tooSlow', 'diskFull', 'bug'] as const;

interface LivePageProps {
  ref: Ref<WebPageHandle>;
  url: string;
  hasCopy: boolean;
  reading: Reading;
}

export function LivePage({ ref, url, hasCopy, reading }: LivePageProps): ReactNode {
  const { t } = useLingui();
  const [progress, setProgress] = useState(0);
  const problem = WORTH_SAYING.find((each) => each === reading.copyProblem);
  return (
    <>
      {problem && !hasCopy && reading.visit.link === null && (
        <View style={styles.notice}>
          <Banner text={t`No offline copy`} detail={t(COPY_PROBLEMS[problem])} />
        </View>
      )}
      <WebPage
        ref={ref}
        url={url}
        label={t`Web page`}
        onProgress={setProgress}
        onHistory={(history) => reading.updateVisit({ history })}
        onFailure={(status) => reading.updateVisit({ status })}
        onReadable={(snapshot) => reading.visit.link === null && reading.copyPage(snapshot)}
      />
      {progress < 1 && (
        <View style={styles.progress}>
          <ProgressBar label={t`Loading the page`} fraction={Math.max(progress, FIRST_PROGRESS)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 8 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
