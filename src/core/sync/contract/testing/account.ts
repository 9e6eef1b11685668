import { parseServerAddress } from '@/core/accounts/serverAddress';
import { BOOKMARKS_API, type ServerRequest } from '@/core/nextcloud/server';
import { createServer } from '@/core/nextcloud/transport';
import { fetchUserId } from '@/core/nextcloud/user';
import { nodeHttp } from '@/core/testing/nodePorts';

export interface Row {
  id: number;
  url: string;
  title: string;
  description: string;
  tags: string[];
  folders: number[];
  added: number;
}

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
  const trash = () => list<Row>('bookmark/deleted');
  const folders = () => list<{ id: number; title: string; children: { id: number; title: string }[] }>('folder');
  const allFolders = async () => [...(await folders()), ...(await list<{ id: number }>('folder/deleted'))];

  if ([await bookmarks(), await trash(), await allFolders()].flat().length > 0) {
    throw new Error(`The account ${loginName} holds bookmarks or folders, maybe in its trash. Use an empty one.`);
  }

  return {
    url,
    login: { loginName, appPassword, userId },
    call,
    bookmarks,
    trash,
    folders,
    add: async (fields: Partial<Row>) =>
      (await call<{ item: Row }>('POST', 'bookmark', { title: 'Title', description: 'Note', ...fields })).item,
    addFolder: async (title: string, parent = -1) =>
      (await call<{ item: { id: number } }>('POST', 'folder', { title, parent_folder: parent })).item.id,
    async wipe() {
      for (const id of new Set([...(await bookmarks()), ...(await trash())].map((row) => row.id))) {
        await call('DELETE', `bookmark/${id}`);
      }
      for (const { id } of await allFolders()) await call('DELETE', `folder/${id}?hardDelete=true`);
    },
  };
}
