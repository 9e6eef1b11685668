import { plural, t } from '@lingui/core/macro';
import type { Notice } from '@/core';

export function describeNotice(notice: Notice): string {
  const { title } = notice;
  switch (notice.kind) {
    case 'textReplaced':
      if (notice.unsure) return t`The change to “${title}” that you discarded may have reached the server.`;
      return {
        url: t`The URL of “${title}” was also changed elsewhere. Yours was kept.`,
        title: t`The title of “${title}” was also changed elsewhere. Yours was kept.`,
        description: t`The description of “${title}” was also changed elsewhere. Yours was kept.`,
      }[notice.field];
    case 'textKept':
      return {
        title: t`The shared folder's owner already had “${title}”, and their title was kept.`,
        description: t`The shared folder's owner already had “${title}”, and their description was kept.`,
      }[notice.field];
    case 'broughtBack':
      return t`“${title}” had been deleted elsewhere. Your edit brought it back.`;
    case 'copyKept':
      return t`This copy of “${title}” was edited elsewhere after you merged it, so it was not deleted.`;
    case 'datesLost':
      return plural(notice.count, {
        one: `The server wouldn't take the date of “${title}”. It is saved with the date of its upload.`,
        other: "The server wouldn't take the dates of # links. They are saved with the date of their upload.",
      });
    case 'folderGone': {
      const { folder } = notice;
      return t`The folder “${folder}” is gone, so “${title}” went to the nearest folder above it.`;
    }
  }
}
