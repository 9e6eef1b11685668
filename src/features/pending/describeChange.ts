import { plural, t } from '@lingui/core/macro';
import type { FolderId, PendingChange, UpdateBookmark } from '@/core';
import type { IconName } from '@/ui';

export interface ChangeDescription {
  icon: IconName;
  /** What is to be done, with `subject` shown beside it. */
  action: string;
  details: string[];
  /** What the user typed, which exists nowhere else until it is sent. */
  text: string;
}

type FolderName = (id: FolderId) => string;

const lines = (...all: (string | false | undefined)[]): string[] => all.filter((line): line is string => !!line);

export function describeChange({ op }: PendingChange, folderName: FolderName): ChangeDescription {
  const plain = (icon: IconName, action: string, ...details: string[]): ChangeDescription => ({
    icon,
    action,
    details,
    text: '',
  });
  switch (op.kind) {
    case 'createBookmark': {
      const { url, title, description, tags } = op.content;
      const text = lines(title !== url && title, url, description, tags.join(', ')).join('\n');
      return { icon: 'bookmark-plus-outline', action: t`New bookmark`, details: [url], text };
    }
    case 'updateBookmark': {
      const text = lines(op.title?.to, op.url?.to, op.description?.to, op.addTags?.join(', ')).join('\n');
      return { icon: 'pencil-outline', action: t`Edit bookmark`, details: editDetails(op, folderName), text };
    }
    case 'deleteBookmark':
      return plain('trash-can-outline', t`Delete bookmark`);
    case 'restoreBookmark':
      return plain('restore', t`Restore bookmark`);
    case 'purgeBookmark':
      return plain('delete-forever-outline', t`Delete bookmark for ever`);
    case 'createFolder':
      return { ...plain('folder-plus-outline', t`New folder`), text: op.title };
    case 'updateFolder': {
      const { title } = op;
      const folders = op.parentId === undefined ? undefined : folderName(op.parentId);
      const details = lines(title && t`Rename to “${title}”`, folders && t`Move to ${folders}`);
      return { icon: 'folder-edit-outline', action: t`Edit folder`, details, text: title ?? '' };
    }
    case 'deleteFolder':
      return plain('folder-remove-outline', t`Delete folder`);
    case 'restoreFolder':
      return plain('restore', t`Restore folder`);
    case 'purgeFolder':
      return plain('delete-forever-outline', t`Delete folder for ever`);
    case 'unreadable':
      return { ...plain('cloud-alert-outline', t`Damaged change`), text: op.text };
    case 'renameTag': {
      const title = op.to;
      return plain('pound', t`Rename tag`, t`Rename to “${title}”`);
    }
    case 'deleteTag':
      return plain('tag-remove-outline', t`Delete tag`);
  }
}

function editDetails(op: UpdateBookmark, folderName: FolderName): string[] {
  const { addTags = [], removeTags = [], addFolders = [], removeFolders = [] } = op;
  const [added, removed] = [addTags.join(', '), removeTags.join(', ')];
  const [folders, left] = [addFolders.map(folderName).join(', '), removeFolders.map(folderName).join(', ')];
  const [url, title, description] = [op.url?.to, op.title?.to, op.description?.to];
  return lines(
    url && t`New URL: ${url}`,
    title && t`New title: ${title}`,
    op.description && (description ? t`New description: ${description}` : t`Remove the description`),
    added && plural(addTags.length, { one: `Add the tag ${added}`, other: `Add the tags ${added}` }),
    removed && plural(removeTags.length, { one: `Remove the tag ${removed}`, other: `Remove the tags ${removed}` }),
    folders && (left ? t`Move to ${folders}` : t`Add to ${folders}`),
    !folders && left && t`Remove from ${left}`,
  );
}
