import { copyFileSync } from 'node:fs';
import { expect } from 'vitest';
import stored from './format1/installation.json';
import { install, standIn } from './installation';

/**
 * `format1/` is what commit 11f64b7 left on a phone, with its server's state: every kind of change unsent, a parked
 * change, a notice, and a kept article with a position. It stands for users' data, so it is never written again.
 */
export async function releasedInstallation() {
  const [nextcloud, app] = [await standIn(), install()];
  const { web } = nextcloud;
  const { serverUrl, appPassword, headers } = JSON.parse(stored.secrets.login);
  nextcloud.addUser(web.id, appPassword);
  for (const { id, title } of stored.server.folders) expect(web.addFolder(title)).toBe(id);
  for (const { id, added, lastmodified, trashed, ...fields } of stored.server.bookmarks) {
    expect(web.add(fields).id).toBe(id);
    if (trashed) web.trash(id);
    web.patch(id, { added, lastmodified });
  }
  for (const { id, trashed } of stored.server.folders) if (trashed) web.trashFolder(id);

  copyFileSync(new URL('format1/tassel.db', import.meta.url), app.databasePath);
  for (const [name, value] of Object.entries(stored.secrets)) await app.ports.secrets.set(name, value);
  const { send } = app.ports.http;
  app.ports.http.send = (request) => {
    if (request.url.startsWith('http://127.0.0.1:')) return send(request);
    expect(request).toMatchObject({ url: expect.stringContaining(serverUrl), headers });
    return send({ ...request, url: request.url.replace(serverUrl, nextcloud.url) });
  };
  return { app, nextcloud };
}
