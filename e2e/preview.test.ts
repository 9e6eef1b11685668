import { expect, onTestFinished, test } from 'vitest';
import { generateLibrary, startStandIn } from '../stand-in';
import { connectedPhone, openPhone } from './testing';

test('opens on Connect with the stand-in filled in, and keeps its data over a reload', async () => {
  const phone = await openPhone();
  expect(await phone.field('Server address').inputValue()).toBe(`${phone.origin}/nextcloud`);
  await phone.connect();
  await phone.screenshot('preview');

  phone.nextcloud.switches.maintenance = true;
  await phone.page.reload();

  await phone.see('A first sourdough loaf');
});

test('with a real server, signs in on that server and shows its bookmarks', async () => {
  const server = await startStandIn({ basePath: '/cloud', library: generateLibrary(3, 1) });
  onTestFinished(server.close);

  const phone = await connectedPhone({ server: server.url });

  await expect.poll(() => phone.cards.count()).toBe(3);
  expect(phone.requests).toContain(`${server.url}/login/v2/flow/login-token-1`);
  expect(phone.nextcloud.log).toEqual([]);
});
