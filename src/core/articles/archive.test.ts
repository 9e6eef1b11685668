import { expect, it } from 'vitest';
import { prose, shelf, statesOf } from './testing/shelf';

it("shows the server's archive sanitised, and fetches none of its pictures", async () => {
  const { articles, archived, site, indexed } = await shelf();
  const id = await archived(`<p onclick="x()">Rye</p><script>x()</script><img src="${site.url}/loaf.png">`);
  await indexed();
  expect((await articles.open(id)).html).toBe(`<p>Rye</p><img data-src="${site.url}/loaf.png">`);
  expect(site.heard).toEqual([]);
});

it('finds the direction and the reading time in the text', async () => {
  const { articles, archived } = await shelf();
  expect(await articles.open(await archived(`<p>${'الخبز طعام أساسي '.repeat(230)}</p>`))).toMatchObject({
    direction: 'rtl',
    minutes: 3,
  });
  expect((await articles.open(await archived(`<p>${'吾輩は猫である'.repeat(300)}</p>`))).minutes).toBe(4);
});

it('writes nothing when a pull brings the same archive again', async () => {
  const { archived, archive, library, indexed } = await shelf();
  const id = await archived(prose('rye'));
  await indexed();
  const changes = () => library.db.read((db) => db.all('SELECT total_changes()'));
  const before = await changes();
  await archive(id, prose('rye'));
  expect(await changes()).toEqual(before);
});

it('takes a longer archive, but not an empty one or an error page', async () => {
  const { articles, archived, archive } = await shelf();
  const id = await archived(prose('rye'));
  await archive(id, prose('rye', 7));
  await archive(id, '<div> </div>');
  await archive(id, prose('sorry'));
  expect((await articles.open(id)).html).toBe(prose('rye', 7));
  expect(await articles.open(await archived('<div>&nbsp;</div>'))).toBeNull();
});

it('never replaces an article copied from the page itself', async () => {
  const { articles, saved, archive } = await shelf();
  const id = await saved('/rye', prose('rye'));
  await articles.capture(id);
  await archive(id, prose('rye', 9));
  expect((await articles.open(id)).html).not.toContain('rye8x0');
});

it('stops at the limit, and takes the rest from a later pull once there is room', async () => {
  const { articles, archived, archive } = await shelf();
  await articles.configure({ limitBytes: prose('one').length * 2 });
  const [one, two] = [await archived(prose('one')), await archived(prose('two'))];
  expect(await statesOf(articles, [one, two])).toEqual({ [one]: 'cached' });
  await articles.configure({ limitBytes: 1e6 });
  await archive(two, prose('two'));
  expect(await articles.open(two)).not.toBeNull();
});

it('opens at what a search found, as the article spells it', async () => {
  const { articles, archived } = await shelf();
  const id = await archived(
    '<p title="creme">Écremer &lt;b&gt; la Straße, <i>puis</i> la Cr&egrave;me. 吾輩は猫である</p>',
  );
  const marked = async (match) =>
    /.{3}<mark id="search-match">.*<\/mark>/.exec((await articles.open(id, match)).html)?.[0];
  expect(await marked('creme')).toBe('la <mark id="search-match">Crème</mark>');
  expect(await marked('strasse, puis')).toBe('la <mark id="search-match">Straße,</mark>');
  expect(await marked('猫')).toBe('吾輩は<mark id="search-match">猫</mark>');
  expect(await marked('absent')).toBeUndefined();
  expect((await articles.open(id, 'strasse')).html).toContain('&lt;b&gt;');
});
