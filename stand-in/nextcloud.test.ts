import { describe, expect, test } from 'vitest';
import { createNextcloud, generateLibrary } from '.';
import { basic, clientOf } from './testing/client';

const OCS = { 'ocs-apirequest': 'true' };
const SIGN_OUT = 'DELETE /ocs/v2.php/core/apppassword';
const URL_A = 'https://example.org/a';

function setUp(options = {}) {
  const clock = { ms: 1_800_000_000_000 };
  const nextcloud = createNextcloud({ now: () => clock.ms, ...options });
  return { nextcloud, web: nextcloud.web, clock, send: clientOf(nextcloud) };
}

describe('signing in and out', () => {
  function startLogin(send, base = '') {
    const { poll, login } = send(`POST ${base}/index.php/login/v2`, undefined, { 'user-agent': 'Tassel <1>' }).json;
    const form = { 'content-type': 'application/x-www-form-urlencoded' };
    return {
      login,
      page: new URL(login).pathname,
      poll: () => send(`POST ${new URL(poll.endpoint).pathname}`, `token=${poll.token}`, form),
    };
  }

  test('credentials are handed out once, after approval, under the name of the client', () => {
    const { nextcloud, send } = setUp({ basePath: '/cloud' });
    const { page, poll } = startLogin(send, '/cloud');
    expect(send(`GET ${page}`).text).toContain('Tassel &lt;1&gt;');
    expect(poll().status).toBe(404);

    send(`POST ${page}`);

    const granted = poll().json;
    expect(granted).toMatchObject({ server: 'https://cloud.example.org/cloud', loginName: 'demo' });
    expect(poll().status).toBe(404);
    expect(nextcloud.accounts.appPasswords.at(-1)).toMatchObject({
      password: granted.appPassword,
      client: 'Tassel <1>',
    });
  });

  test('no two runs issue the same app password', () => {
    const issue = () => setUp().nextcloud.accounts.issue('demo').password;
    expect(issue()).not.toBe(issue());
  });

  test('a login expires after twenty minutes', () => {
    const { clock, send } = setUp();
    const { page } = startLogin(send);
    clock.ms += 20 * 60_000;
    expect(send(`POST ${page}`).status).toBe(403);
  });

  test('a login name can differ from the user id, and a proxy can report the wrong origin', () => {
    const { nextcloud, send } = setUp({ reportedOrigin: 'http://inside' });
    const { login, poll } = startLogin(send);
    nextcloud.logins.approve('demo', 'demo@example.org');
    const { loginName, appPassword } = poll().json;

    const user = clientOf(nextcloud, basic(loginName, appPassword))('GET /ocs/v2.php/cloud/user', undefined, OCS);

    expect([login.startsWith('http://inside/'), loginName, user.json.ocs.data.id]).toEqual([
      true,
      'demo@example.org',
      'demo',
    ]);
  });

  test('signing out with another account’s cookies revokes that account', () => {
    const { nextcloud, send } = setUp();
    nextcloud.addUser('bob');
    const bob = clientOf(nextcloud, basic('bob'));
    const cookie = send('GET tag').headers['set-cookie'].split(';')[0];

    bob(SIGN_OUT, undefined, { ...OCS, cookie });

    expect([send('GET tag').status, bob('GET tag').status]).toEqual([401, 200]);
  });

  test('a disabled account is refused', () => {
    const { nextcloud, send } = setUp();
    nextcloud.accounts.disabled.add('demo');
    expect(send('GET tag')).toMatchObject({ status: 401, json: { message: 'Account disabled' } });
  });

  test('too many bad passwords shut out the whole address for half an hour', () => {
    const { nextcloud, clock, send } = setUp();
    const statuses = Array.from({ length: 12 }, () => clientOf(nextcloud, basic('demo', 'wrong'))('GET tag').status);
    expect([...statuses.slice(10), send('GET tag').status]).toEqual([401, 429, 429]);
    clock.ms += 30 * 60_000;
    expect(send('GET tag').status).toBe(200);
  });
});

test.for([
  ['15.2', 429],
  ['16.2', 200],
])('after eleven looks for a missing public link, Bookmarks %s answers %i for the folder tree', ([release, status]) => {
  const { web, send } = setUp({ release });
  const id = web.addFolder('F');
  for (let looks = 0; looks < 11; looks++) send(`GET folder/${id}/publictoken`);
  expect([send('GET folder').status, send('GET bookmark').status]).toEqual([status, 200]);
});

describe('requests that lose data', () => {
  test.for([
    ['no folder', () => ({ folders: [] })],
    ['only a folder that is gone', () => ({ folders: [999] })],
    ['its own URL, while it is in the trash', (web, id) => (web.trash(id), { url: URL_A, title: 'Edited' })],
  ])('a PUT with %s destroys the bookmark', ([, prepare]) => {
    const { web, send } = setUp();
    const { id } = web.add({ url: URL_A });
    expect(send(`PUT bookmark/${id}`, prepare(web, id)).status).toBe(200);
    expect([web.bookmarks(), web.trashed()]).toEqual([[], []]);
  });

  test('on a server with no trash, a delete is permanent', () => {
    const { web, send } = setUp({ trash: false });
    const { id } = web.add({ url: URL_A });
    send(`DELETE folder/-1/bookmarks/${id}`);
    expect([web.bookmarks(), web.trashed(), send('GET bookmark/deleted').status]).toEqual([[], [], 405]);
  });
});

describe('the import route', () => {
  const FILE = `<DL><p>\n<DT><H3>Food</H3>\n<DL><p>
<DT><A HREF="https://example.org/b" ADD_DATE="1500000000" TAGS="x,y">Crème</A>\n<DD>notes\n</DL><p>
<DT><A HREF="${URL_A}">Top</A>\n</DL><p>\n`;

  async function upload(send, html) {
    const form = new FormData();
    form.set('bm_import', new Blob([html], { type: 'text/html' }), 'b.html');
    const encoded = new Response(form);
    const headers = { 'content-type': encoded.headers.get('content-type') };
    return send('POST folder/-1/import', Buffer.from(await encoded.arrayBuffer()), headers);
  }

  test('keeps folders, tags, notes and dates', async () => {
    const { web, send } = setUp();
    await upload(send, `<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">${FILE}`);
    const folders = [web.folders()[0].id];
    expect(web.find('https://example.org/b')).toMatchObject({
      title: 'Crème',
      description: 'notes\n',
      tags: ['x', 'y'],
      added: 1.5e9,
      folders,
    });
    expect(web.find(URL_A).folders).toEqual([-1]);
  });

  test('blanks known notes, repeats folders, and garbles a file with no charset', async () => {
    const { web, send } = setUp();
    web.add({ url: URL_A, description: 'mine' });
    await upload(send, FILE);
    await upload(send, FILE);
    expect(web.find(URL_A).description).toBe('');
    expect(web.folders().map(({ title }) => title)).toEqual(['Food', 'Food']);
    expect(web.find('https://example.org/b').title).toBe('CrÃ¨me');
  });
});

describe('switches', () => {
  test('rows carry archived text, and too much of it in one reply fails', () => {
    const { web, send } = setUp();
    const html = `<p>${'a'.repeat(2 ** 20)}</p>`;
    for (let n = 0; n < 70; n++) web.patch(web.add({ url: URL_A + n }).id, { html });
    expect(send('GET bookmark?limit=1').json.data[0]).toMatchObject({
      htmlContent: html,
      textContent: html.slice(3, -4),
    });
    expect(send('GET bookmark?page=-1').status).toBe(500);
  });

  test('frozen caches hide a new folder from the tree', () => {
    const { nextcloud, web, send } = setUp({ caches: 'frozen' });
    send('GET folder');
    web.addFolder('New');
    expect(send('GET folder').json.data).toEqual([]);
    nextcloud.switches.caches = 'off';
    expect(send('GET folder').json.data).toMatchObject([{ title: 'New' }]);
  });

  test.for(['favicon', 'image'])('the %s is served once the server has fetched it', (kind) => {
    const { nextcloud, send } = setUp({ library: generateLibrary(20, 1) });
    const types = () =>
      new Set(nextcloud.web.bookmarks().map(({ id }) => send(`GET bookmark/${id}/${kind}`).headers['content-type']));
    expect(types()).not.toContain('image/png');
    nextcloud.switches.icons = true;
    expect(types()).toContain('image/png');
  });
});
