import { Parser } from 'htmlparser2';
import { insertOrOverwrite, place } from './rows';
import { Failure, type Folder, type Store } from './store';
import { addTags } from './tags';

const LARGEST_DATE = 2 ** 31 - 1;

interface Link {
  attributes: Record<string, string>;
  title: string;
  description: string;
}

interface Group {
  title: string;
  links: Link[];
  groups: Group[];
}

/** A note goes to the last link read, even a folder's note, and keeps the line break after it. */
function parse(file: Buffer): Group {
  // Without a charset line the server reads the file as Latin-1.
  const html = file.toString(/<meta[^>]+charset=["']?utf-8/i.test(file.toString('latin1')) ? 'utf8' : 'latin1');
  const top: Group = { title: '', links: [], groups: [] };
  const open: Group[] = [];
  let last: Link | undefined;
  let onText: ((text: string) => void) | undefined;
  const parser = new Parser({
    onopentag(name, attributes) {
      const parent = open.at(-1) ?? top;
      const noted = last;
      if (name === 'h3') {
        const group: Group = { title: '', links: [], groups: [] };
        parent.groups.push(group);
        open.push(group);
        onText = (text) => (group.title += text);
      } else if (name === 'a') {
        const link = (last = { attributes, title: '', description: '' });
        parent.links.push(link);
        onText = (text) => (link.title += text);
      } else if (name === 'dd' && noted) {
        noted.description = '';
        onText = (text) => (noted.description += text);
      } else if (name === 'dt' || name === 'dl') onText = undefined;
    },
    ontext: (text) => onText?.(text),
    onclosetag(name) {
      if (name === 'dl') open.pop();
      if (['a', 'h3', 'dd', 'dl'].includes(name)) onText = undefined;
    },
  });
  parser.end(html);
  return top;
}

/** Every folder is made anew, and a known link's text and date are overwritten. One in the trash there stays in it. */
export function importFile(
  store: Store,
  into: Folder,
  file: Buffer,
): { imported: object[]; errors: string[]; links: number } {
  const errors: string[] = [];
  let links = 0;

  function importLink(folder: Folder, { attributes, title, description }: Link): object[] {
    const { href: url = '', add_date: date, tags } = attributes;
    links += 1;
    try {
      const bookmark = insertOrOverwrite(store, { owner: folder.owner, url, title, description });
      const added = Number.parseInt(date ?? '') || 0;
      if (date !== undefined) bookmark.added = Math.abs(added) < LARGEST_DATE ? added : store.seconds();
      place(store, bookmark, folder);
      addTags(bookmark, tags?.split(',') ?? []);
      return [{ type: 'bookmark', id: bookmark.id, title, url }];
    } catch (error) {
      if (!(error instanceof Failure && error.kind === 'badUrl')) throw error;
      errors.push(`Failed to parse URL: ${url}`);
      return [];
    }
  }

  function importGroup(parent: Folder, { title, links: own, groups }: Group): object {
    const folder = store.newFolder(parent.owner, title, parent);
    const children = own.flatMap((link) => importLink(folder, link));
    return {
      type: 'folder',
      id: folder.id,
      title,
      children: [...children, ...groups.map((group) => importGroup(folder, group))],
    };
  }

  const top = parse(file);
  const imported = [
    ...top.groups.map((group) => importGroup(into, group)),
    ...top.links.flatMap((link) => importLink(into, link)),
  ];
  store.changed(into);
  return { imported, errors, links };
}
