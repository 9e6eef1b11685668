import * as v from 'valibot';
import type { ServerReply } from './server';

/** The server's name for the top level. */
export const REMOTE_ROOT = -1;

/** Holds only these fields, so the `ticket` credential in each reply goes no further. */
export interface RemoteBookmark {
  id: number;
  owner: string;
  url: string;
  title: string;
  description: string;
  tags: string[];
  /** May name trashed folders, and the private folders of whoever shared the bookmark. */
  folders: number[];
  /** Seconds, by the server's clock. */
  added: number;
  modified: number;
  broken: boolean;
  /** The article as the server archived it, or blank. */
  html: string;
}

export interface RemoteFolder {
  id: number;
  owner: string;
  title: string;
  parentId: number;
}

/** Nextcloud answered, but with a refusal or in a shape that it is not known to use. */
export class UnexpectedReply extends Error {
  constructor(readonly status: number) {
    super(`Unexpected reply with status ${status}`);
  }
}

// Values come straight from the server's database driver, and some drivers give numbers as text.
export const Integer = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.regex(/^-?\d+$/), v.transform(Number))]),
  v.safeInteger(),
);
export const Id = v.pipe(Integer, v.minValue(1));
export const Flag = v.union([
  v.boolean(),
  v.pipe(
    Integer,
    v.transform((flag) => flag !== 0),
  ),
]);
/** PHP turns a name such as "2024" into a number wherever it has been an array's key. */
export const Name = v.union([v.string(), v.pipe(v.number(), v.transform(String))]);
const Text = v.nullable(Name, '');

/** PHP writes a list with a gap in it as an object. */
const listOf = <T>(item: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T[]> =>
  v.union([v.array(item), v.pipe(v.record(v.pipe(v.string(), v.digits()), item), v.transform(Object.values))]);

export const BookmarkRow: v.GenericSchema<unknown, RemoteBookmark> = v.pipe(
  v.object({
    id: Id,
    userId: Name,
    url: v.string(),
    // The real address: `url` is blank for a script.
    target: v.nullish(v.string()),
    title: Text,
    description: Text,
    tags: listOf(Name),
    folders: listOf(Integer),
    added: Integer,
    lastmodified: Integer,
    available: v.nullish(Flag),
    htmlContent: v.fallback(v.nullish(v.string()), null),
  }),
  v.transform((row) => ({
    id: row.id,
    owner: row.userId,
    url: row.target || row.url,
    title: row.title,
    description: row.description,
    tags: row.tags,
    folders: row.folders,
    added: row.added,
    modified: row.lastmodified,
    broken: row.available === false,
    html: row.htmlContent ?? '',
  })),
);

const folderFields = { id: Id, userId: Name, title: Text };

const FolderRow: v.GenericSchema<unknown, RemoteFolder> = v.pipe(
  v.object({ ...folderFields, parent_folder: Integer }),
  v.transform((row) => ({ id: row.id, owner: row.userId, title: row.title, parentId: row.parent_folder })),
);

/** Children stay unchecked until they are visited, so that no depth of nesting can overflow the stack. */
export const FolderNode = v.object({ ...folderFields, children: v.optional(v.array(v.unknown()), []) });

export const BookmarkReply = v.object({ item: BookmarkRow });
export const FolderReply = v.object({ item: FolderRow });

/** There are others, such as a team's. */
export const SHARE_TYPES = { user: 0, group: 1 };

export const SharesReply = v.object({
  data: v.array(
    v.object({
      id: Id,
      type: Integer,
      participant: Name,
      participantDisplayName: v.nullish(Name),
      canWrite: Flag,
      canShare: Flag,
    }),
  ),
});

/** The envelope of Nextcloud's own routes. */
export const ocsReply = <T>(data: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, { ocs: { data: T } }> =>
  v.object({ ocs: v.object({ data }) });

export const List = v.object({ status: v.literal('success'), data: v.array(v.unknown()) });

export function parseAs<T>(schema: v.GenericSchema<unknown, T>, value: unknown): T {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new UnexpectedReply(200);
  return result.output;
}

/** The body of a 200 reply. Anything else throws `UnexpectedReply`. */
export function parseReply<T>(schema: v.GenericSchema<unknown, T>, reply: ServerReply): T {
  if (reply.status !== 200) throw new UnexpectedReply(reply.status);
  return parseAs(schema, reply.json);
}

/** What little is known of a row that made no sense. */
export interface UnreadableRow {
  id: number | null;
  url: string | null;
}

export interface CheckedRows {
  bookmarks: RemoteBookmark[];
  unreadable: UnreadableRow[];
}

const Remains = v.fallback(
  v.object({ id: v.fallback(v.nullable(Id), null), url: v.fallback(v.nullable(v.string()), null) }),
  { id: null, url: null },
);

export function checkRows(rows: readonly unknown[]): CheckedRows {
  const checked: CheckedRows = { bookmarks: [], unreadable: [] };
  for (const row of rows) {
    const result = v.safeParse(BookmarkRow, row, { abortEarly: true });
    if (result.success) checked.bookmarks.push(result.output);
    else checked.unreadable.push(v.parse(Remains, row));
  }
  return checked;
}

const SortKey = v.object({ id: Id, lastmodified: Integer });
export type SortKey = v.InferOutput<typeof SortKey>;

/** Where an unchecked row stands in a list's order, if that much of it makes sense. */
export function sortKeyOf(row: unknown): SortKey | null {
  const result = v.safeParse(SortKey, row);
  return result.success ? result.output : null;
}
