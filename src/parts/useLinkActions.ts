import { t } from '@lingui/core/macro';
import { isWebLink } from '../core';
import { openInBrowser } from '../device/browser';
import { copyText } from '../device/clipboard';
import { shareLink } from '../device/shareOut';
import { addTask, openTaskAppStorePage } from '../device/taskApp';
import { showToast } from '../ui';

interface Link {
  url: string;
  title: string;
}

const titled = ({ url, title }: Link): Link => ({ url, title: title || url });

function orToast(work: Promise<unknown>, failure: string): void {
  work.catch(() => showToast(failure));
}

async function handToTaskApp(link: Link): Promise<void> {
  if ((await addTask(titled(link))) !== 'notInstalled') return;
  showToast(t`Task app not installed`, {
    label: t`Open store page`,
    onPress: () => orToast(openTaskAppStorePage(), t`No app store or browser was found`),
  });
}

async function open({ url }: Link): Promise<void> {
  if (!isWebLink(url)) showToast(t`Only http and https links can be opened`);
  else if (!(await openInBrowser(url))) showToast(t`No browser was found`);
}

const ACTIONS = {
  addTask: (link: Link): void => orToast(handToTaskApp(link), t`Couldn't open the task app`),
  openInBrowser: (link: Link): void => void open(link),
  share: (link: Link): void => orToast(shareLink(titled(link)), t`Couldn't open the share sheet`),
  copy: ({ url }: Link): void =>
    orToast(
      copyText(url).then(() => showToast(t`Link copied`)),
      t`Couldn't copy the link`,
    ),
};

/** Hands a link to another app, and says so when that fails. */
export function useLinkActions(): typeof ACTIONS {
  return ACTIONS;
}
