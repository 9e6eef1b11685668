import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { CopyProblem, Fault } from '@/core';
import { FAULT_TEXT } from '@/features/log/faultText';

export const COPY_PROBLEMS: Record<CopyProblem | Fault, MessageDescriptor> = {
  ...FAULT_TEXT,
  unreachable: msg`The site didn't answer.`,
  errorPage: msg`The site answered with an error page.`,
  loginWall: msg`The site asks you to sign in first.`,
  wall: msg`The site shows a cookie notice or a paywall instead. Open the page and get past it, and Tassel copies the article.`,
  noArticle: msg`The page has no article text.`,
  pdf: msg`This link is a PDF. Only web pages can be kept offline.`,
  media: msg`This link is a video, sound or picture. Only web pages can be kept offline.`,
  notAPage: msg`This link isn't a web page, so it can't be kept offline.`,
  tooLarge: msg`The page is too large or too complex to keep. The limit is 5 MB.`,
  tooSlow: msg`Copying this page took more than ten seconds, so Tassel gave up. “Keep offline” tries again.`,
  sharedFolder: msg`Others can add links to its folder, so it is fetched only when you ask.`,
  sharingUnknown: msg`Your server didn't say who can add links to its folder, so it wasn't fetched unasked.`,
  notStored: msg`The copy was removed before it was complete.`,
};
