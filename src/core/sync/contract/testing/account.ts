import { parseServerAddress } from '@/core/links/serverAddress';
import { BOOKMARKS_API, type ServerRequest } from '@/core/nextcloud/server';
import { createServer } from '@/core/nextcloud/transport';
import { fetchUserId } from '@/core/nextcloud/user';
import { dropCaches } from '@/core/nextcloud/writes';
import { nodeHttp } from '@/core/testing/nodePorts';

export interface Row {
  id: number;
  url: string;
  title: string;
  description: string;
  tags: string[];
  folders: number[];
  added: number;
  userId: string;
}

const API = BOOKMARKS_API.replace(/^\//, '');

export type Account = Awaited<ReturnType<typeof openEmptyAccount>>;

/** Another client's view of the account. It refuses one that holds anything, since `wipe` destroys all that it finds. */
export async function openEmptyAccount(address: string, loginName: string, appPassword: string) {
  const parsed = parseServerAddress(address);
  if (!parsed.ok) throw new Error(`"${address}" is not a server address (${parsed.problem}).`);
  const url = parsed.value;
  const server = createServer(nodeHttp(), () => ({ serverUrl: url, loginName, appPassword, headers: {} }));
  const userId = await fetchUserId(server, new AbortController().signal).catch((error: Error) => {
    throw new Error(`Could not sign in to ${url} as ${loginName} (${error.message}).`);
  });

  async function call<Reply>(method: ServerRequest['method'], path: string, json?: unknown): Promise<Reply> {
    const reply = await server.request({ method, path: `${BOOKMARKS_API}/${path}`, json });
    if (reply.status !== 200) throw new Error(`${method} ${path} answered ${reply.status}.`);
    return reply.json as Reply;
  }
  const list = async <Item>(path: string) => (await call<{ data: Item[] }>('GET', path)).data;
  const bookmarks = async () =>
    (await list<Row>('bookmark?page=-1&sortby=id')).map((row) => ({ ...row, tags: row.tags.sort() }));
  const trash = () => list<Row>('bookmark?deleted=true&page=-1');
  const folders = () => list<{ id: number; title: string; children: { id: number; title: string }[] }>('folder');
  /** Any request, with a path below the server's address. */
  const send = (method: string, path: string, headers: Record<string, string> = {}, body?: string) =>
    fetch(`${url}/${path}`, {
      method,
      headers: { authorization: `Basic ${Buffer.from(`${loginName}:${appPassword}`).toString('base64')}`, ...headers },
      body,
    });
  async function allFolders() {
    // Before Bookmarks 16.1 nothing lists the trashed ones, and this answers 400.
    const trashed = await send('GET', `${API}/folder/deleted`);
    return [...(await folders()), ...(trashed.status === 400 ? [] : (await trashed.json()).data)];
  }
  const madeFolders = new Set<number>();

  if ([await bookmarks(), await trash(), await allFolders()].flat().length > 0) {
    throw new Error(`The account ${loginName} holds bookmarks or folders, maybe in its trash. Use an empty one.`);
  }

  return {
    url,
    login: { loginName, appPassword, userId },
    call,
    send,
    bookmark: async (id: number) => (await call<{ item: Row }>('GET', `bookmark/${id}`)).item,
    bookmarks,
    trash,
    folders,
    async groups(): Promise<string[]> {
      const reply = await send('GET', 'ocs/v2.php/cloud/user?format=json', { 'ocs-apirequest': 'true' });
      return (await reply.json()).ocs.data.groups;
    },
    add: async (fields: Partial<Row>) =>
      (await call<{ item: Row }>('POST', 'bookmark', { title: 'Title', description: 'Note', ...fields })).item,
    async addFolder(title: string, parent = -1) {
      const { item } = await call<{ item: { id: number } }>('POST', 'folder', { title, parent_folder: parent });
      madeFolders.add(item.id);
      return item.id;
    },
    /** Gives the share's id. */
    async share(folder: number, { login }: { login: { userId: string } }, canWrite: boolean) {
      const terms = { participant: login.userId, type: 0, canWrite };
      return (await call<{ item: { id: number } }>('POST', `folder/${folder}/shares`, terms)).item.id;
    },
    dropCaches: () => dropCaches(server, -1),
    async wipe() {
      await dropCaches(server, -1);
      const own = [...(await bookmarks()), ...(await trash())].filter((row) => row.userId === userId);
      for (const id of new Set(own.map((row) => row.id))) {
        await call('DELETE', `bookmark/${id}`);
      }
      for (const { id } of await allFolders()) madeFolders.add(id);
      for (const id of madeFolders) await call('DELETE', `folder/${id}?hardDelete=true`);
      madeFolders.clear();
    },
  };
}
