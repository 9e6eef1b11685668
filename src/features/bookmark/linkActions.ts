import { t } from '@lingui/core/macro';
import { isWebLink } from '@/core';
import { openInBrowser } from '@/device/otherApps/browser';
import { copyText } from '@/device/otherApps/clipboard';
import { shareLink } from '@/device/otherApps/shareOut';
import { addTask, openTaskAppStorePage } from '@/device/otherApps/taskApp';
import type { TitledLink } from '@/device/types';
import { showToast } from '@/ui';

const titled = ({ url, title }: TitledLink): TitledLink => ({ url, title: title || url });

function orToast(work: Promise<unknown>, failure: string): void {
  work.catch(() => showToast(failure));
}

async function handToTaskApp(link: TitledLink): Promise<void> {
  if ((await addTask(titled(link))) !== 'notInstalled') return;
  showToast(t`Task app not installed`, {
    label: t`Open store page`,
    onPress: () => orToast(openTaskAppStorePage(), t`No app store or browser was found`),
  });
}

async function open({ url }: TitledLink): Promise<void> {
  if (!isWebLink(url)) showToast(t`Only http and https links can be opened`);
  else if (!(await openInBrowser(url))) showToast(t`No browser was found`);
}

/** Each hands a link to another app, and says so when that fails. */
export const linkActions = {
  addTask: (link: TitledLink): void => orToast(handToTaskApp(link), t`Couldn't open the task app`),
  openInBrowser: (link: TitledLink): void => void open(link),
  share: (link: TitledLink): void => orToast(shareLink(titled(link)), t`Couldn't open the share sheet`),
  copy: ({ url }: TitledLink): void =>
    orToast(
      copyText(url).then(() => showToast(t`Link copied`)),
      t`Couldn't copy the link`,
    ),
};
