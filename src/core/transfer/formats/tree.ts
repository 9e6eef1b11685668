import { Parser } from 'htmlparser2';
import { isCrowded, isCrowdedJson } from '@/core/text/crowding';
import { checkDepth, ImportRefused, MAX_FOLDER_DEPTH, RawFile, type Pause } from '../importFile';
import { readFolderPaths } from './csvCells';
import { fieldReader, isFields, namesLink, textOf, type Fields } from './fields';

const CHARACTERS_PER_STEP = 100_000;
const NODES_PER_STEP = 200;
/** What has one of these is a folder, or a feed, even if it has an address of its own. */
const HOLDS_ENTRIES = ['children', 'bookmarks', 'bookmark', 'outline', 'items', 'item', 'entries', 'entry'];

export async function readJson(json: string, pause: Pause): Promise<RawFile> {
  if (isCrowdedJson(json)) throw new ImportRefused('unknownFormat');
  await pause();
  let root: unknown;
  try {
    const oneObjectALine = /^\s*\{.*\}\s*[\r\n]\{/.test(json.slice(0, CHARACTERS_PER_STEP));
    root = JSON.parse(oneObjectALine ? `[${json.trim().split(/[\r\n]+/)}]` : json);
  } catch {
    throw new ImportRefused('brokenJson');
  }
  const file = await readTree(root, new RawFile('json'), pause);
  return Array.isArray(root) && root.length === 0 ? file : withLinks(file);
}

/** Elements become the objects that JSON would have. */
export async function readXml(xml: string, pause: Pause): Promise<RawFile> {
  if (/^\s*<(?:!doctype html|html)\b/i.test(xml) || isCrowded(xml, '<&')) throw new ImportRefused('unknownFormat');
  const top = { fields: Object.create(null) as Fields, text: '', parent: false };
  const open = [top];
  const parser = new Parser(
    {
      onopentag(_, attributes) {
        open[open.length - 1]!.parent = true;
        checkDepth(open.push({ fields: Object.assign(Object.create(null), attributes), text: '', parent: false }) - 5);
      },
      ontext: (text) => void (open[open.length - 1]!.text += text),
      onclosetag(name) {
        const { fields, text, parent } = open.pop()!;
        const value =
          !parent && !('href' in fields) && (text.trim() || Object.keys(fields).length === 0) ? text : fields;
        const siblings = open[open.length - 1]!.fields;
        const earlier = siblings[name];
        if (Array.isArray(earlier)) earlier.push(value);
        else siblings[name] = earlier === undefined ? value : [earlier, value];
      },
    },
    { xmlMode: true },
  );
  for (let start = 0; start < xml.length; start += CHARACTERS_PER_STEP) {
    parser.write(xml.slice(start, start + CHARACTERS_PER_STEP));
    await pause();
  }
  if (open.length > 1) throw new ImportRefused(/^\s*<\?xml/.test(xml) ? 'brokenXml' : 'unknownFormat');
  const [root] = Object.values(top.fields).filter(isFields);
  return withLinks(await readTree(root?.channel ?? root, new RawFile('xml'), pause));
}

function withLinks(file: RawFile): RawFile {
  if (!file.links.some(({ url }) => url !== '')) throw new ImportRefused('unknownFormat');
  return file;
}

const listOf = (value: unknown): Fields[] => (Array.isArray(value) ? value.filter(isFields) : []);
const nameOf = (node: Fields): string => textOf(node.title ?? node.name ?? node.text);

/** Finds the bookmarks wherever they stand. Each named thing on the way down to one is a folder. */
async function readTree(root: unknown, file: RawFile, pause: Pause): Promise<RawFile> {
  const read = fieldReader(file);
  const top = isFields(root) ? root : {};
  const listPath = pathsById([...listOf(top.collections), ...listOf(top.lists)], file);
  const pinned = new Set(listOf(top.pinnedLinks).map(({ url }) => url));

  function addLink(node: Fields, path: string[]): void {
    const { folder, ...link } = read(flattened(node));
    const inLists = [node.lists, node.collectionId]
      .flat()
      .flatMap((id) => (listPath.has(id) ? [listPath.get(id)!] : []));
    const folderPaths =
      inLists.length > 0 ? inLists : folder ? readFolderPaths(folder) : path.length > 0 ? [path] : undefined;
    file.addLink({ ...link, folderPaths, favourite: link.favourite || pinned.has(link.url) });
  }

  const waiting = [{ nodes: [root].values(), path: [] as string[] }];
  for (let count = 1; waiting.length > 0; count++) {
    if (count % NODES_PER_STEP === 0) await pause();
    if (waiting.length > 3 * MAX_FOLDER_DEPTH)
      throw new ImportRefused(file.folders.length ? 'tooDeep' : 'unknownFormat');
    const { nodes, path } = waiting[waiting.length - 1]!;
    const { done, value: node } = nodes.next();
    if (done) waiting.pop();
    else if (typeof node === 'string' && waiting.length === 2) file.addLink({ url: node });
    else if (Array.isArray(node)) waiting.push({ nodes: node.values(), path });
    // Older Firefox backups list each tagged link again under a folder of tags.
    else if (!isFields(node) || node.root === 'tagsFolder') continue;
    else if (isLink(node)) addLink(node, path);
    else {
      const entries = Object.entries(node).filter(([name, value]) => isFields(value) && !APART.test(name));
      const named = node !== root && entries.length > 0 && nameOf(node) !== '';
      const inner = named
        ? file.addFolder(listPath.get('parentId' in node && node.id) ?? [...path, nameOf(node)])
        : path;
      waiting.push({ nodes: entries.map(([, value]) => value).values(), path: inner });
      if (listOf(node.rssSubscriptions).length > 0) file.leftOut.add('rssSubscriptions');
    }
  }
  for (const name of ['lists', 'collectionId']) file.leftOut.delete(name);
  return file;
}

/** These hold addresses or names, but no bookmarks. */
const APART = /^(?:lists|pinnedLinks|rssSubscriptions|annos|link|image|author|owner|members|meta_?info|atom:.*)$/i;

function isLink(node: Fields): boolean {
  if (HOLDS_ENTRIES.some((name) => isFields(node[name]))) return false;
  // Karakeep's entries have a `content`, which is null for a file.
  return Object.keys(node).some(namesLink) || ('content' in node && 'title' in node);
}

/** Lifts what Karakeep and Firefox keep one level down. */
function flattened(node: Fields): Fields {
  const { content, annos, ...rest } = node;
  if (isFields(content)) return { ...content, ...rest };
  const described = listOf(annos).find(({ name }) => name === 'bookmarkProperties/description');
  return annos ? { ...rest, description: described?.value } : node;
}

/** For files that list their folders flat, each with its parent's id. */
function pathsById(folders: Fields[], file: RawFile): Map<unknown, string[]> {
  const byId = new Map(folders.filter(({ id }) => id != null).map((folder) => [folder.id, folder]));
  const paths = new Map<unknown, string[]>();
  for (const [id, folder] of byId) {
    if (folder.type === 'smart') {
      file.leftOut.add(nameOf(folder));
      continue;
    }
    const path: string[] = [];
    for (let at: Fields | undefined = folder; at; at = byId.get(at.parentId)) checkDepth(path.push(nameOf(at)));
    paths.set(id, file.addFolder(path.reverse()));
  }
  return paths;
}
