import { isCrowdedJson } from '@/core/text/crowding';
import { checkDepth, collect, ImportRefused, type RawFile, type RawLink } from '../importFile';

type Node = Record<string, unknown>;

const isNode = (value: unknown): value is Node => typeof value === 'object' && value !== null;
const nodes = (value: unknown): Node[] => (isNode(value) ? Object.values(value).filter(isNode) : []);
const text = (value: unknown): string => (typeof value === 'string' || typeof value === 'number' ? String(value) : '');

// Chrome counts microseconds from 1601.
const SECONDS_1601_TO_1970 = 11_644_473_600;

export function readJson(json: string): RawFile {
  if (isCrowdedJson(json)) throw new ImportRefused('unknownFormat');
  let root: unknown;
  try {
    root = JSON.parse(json);
  } catch {
    throw new ImportRefused('brokenJson');
  }
  if (Array.isArray(root) && (root.length === 0 || nodes(root).some((node) => 'href' in node))) {
    return { format: 'pinboardJson', links: readTree(nodes(root), 'description', pinboardLink) };
  }
  if (isNode(root) && isNode(root.roots)) {
    return { format: 'chromeJson', links: readTree(nodes(root.roots), 'name', chromeLink) };
  }
  if (isNode(root) && root.type === 'text/x-moz-place-container') {
    // Older backups list each tagged link again under a folder of tags.
    const folders = nodes(root.children).filter((node) => node.root !== 'tagsFolder');
    return { format: 'firefoxJson', links: readTree(folders, 'title', firefoxLink) };
  }
  throw new ImportRefused('unknownFormat');
}

function readTree(top: Node[], titleField: string, linkOf: (node: Node) => RawLink): RawLink[] {
  const links: RawLink[] = [];
  function walk(siblings: Node[], path: string[]): void {
    checkDepth(path.length);
    for (const node of siblings) {
      const title = text(node[titleField]);
      const link = linkOf(node);
      if (link.url !== '') collect(links, { ...link, title, folderPaths: [path] });
      else if (node.children) walk(nodes(node.children), [...path, title]);
    }
  }
  walk(top, []);
  return links;
}

const pinboardLink = (node: Node): RawLink => ({
  url: text(node.href),
  note: text(node.extended),
  tags: text(node.tags).replace(/\s+/g, ','),
  added: text(node.time),
});

function chromeLink(node: Node): RawLink {
  const seconds = Number(text(node.date_added)) / 1e6 - SECONDS_1601_TO_1970;
  return { url: text(node.url), added: seconds > 0 ? String(seconds) : '' };
}

const firefoxLink = (node: Node): RawLink => ({
  url: text(node.uri),
  note: text(nodes(node.annos).find((anno) => anno.name === 'bookmarkProperties/description')?.value),
  tags: text(node.tags),
  added: text(node.dateAdded),
});
