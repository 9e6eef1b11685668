import { expect, test } from 'vitest';
import { BOOKMARKS_API } from '@/core/nextcloud/server';
import { link, onEachServer } from './testing/suite';

onEachServer((scene) => {
  test('the server says whether it fetches pictures', async () => {
    const path = '/index.php/apps/bookmarks/settings/privacy.enableScraping';
    const { json } = await scene.phone.server.request({ method: 'GET', path });
    expect(json).toMatchObject({ 'privacy.enableScraping': expect.stringMatching(/^(true|false)$/) });
  });

  test.each(['image', 'favicon'])(
    'a bookmark’s %s is a picture, or a 404 that adds nothing to throttling',
    async (route) => {
      const { id } = await scene.other.add({ url: link('a') });
      const ask = () =>
        scene.phone.server.download({ method: 'GET', path: `${BOOKMARKS_API}/bookmark/${id}/${route}` });
      const [first, second] = [await ask(), await ask()];
      expect(`${first.status} ${first.headers['content-type']}`).toMatch(/^(200 image\/|404 )/);
      // Bookmarks 15 also reports the refusals of other routes here.
      expect(second.headers['x-nextcloud-bruteforce-throttled']).toBe(
        first.headers['x-nextcloud-bruteforce-throttled'],
      );
    },
  );
});
