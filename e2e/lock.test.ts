import { expect, test } from 'vitest';
import { connectedPhone, expectAccessible } from './testing';

async function phoneWithLock(options) {
  const phone = await connectedPhone(options);
  await phone.button('Settings').click();
  await phone.page.getByRole('switch', { name: 'App lock' }).click();
  await phone.button('Approve').click();
  await phone.page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await phone.button('Back').click();
  return phone;
}

async function expectOnlyTheLock({ page, button }) {
  await button('Unlock').waitFor();
  expect((await page.locator('body').innerText()).match(/\w+/g)).toEqual(['Tassel', 'is', 'locked', 'Unlock']);
  expect(await page.locator('body').ariaSnapshot()).toBe(
    '- main:\n  - heading "Tassel is locked" [level=1]\n  - button "Unlock"',
  );
}

test('acceptance check 11: the app is locked on return, and cancelling keeps the content hidden', async () => {
  const phone = await phoneWithLock();
  await phone.toBackground();
  await phone.toForeground();
  await phone.page.getByRole('dialog', { name: 'Fingerprint or PIN (simulated)' }).waitFor();
  await expectAccessible(phone);
  await phone.screenshot('lock-prompt');
  await phone.button('Cancel').click();
  await expectOnlyTheLock(phone);
  await expectAccessible(phone);
  await phone.screenshot('lock');

  await phone.button('Unlock').click();
  await phone.button('Approve').click();
  await phone.cards.first().waitFor();
});

test('a cold start puts no card in the page before the unlock, and keeps a share', async () => {
  const phone = await phoneWithLock({ browser: { colorScheme: 'dark' } });
  await phone.page.addInitScript(() => {
    const look = () => (window.sawCard ||= !!document.querySelector('[data-testid=bookmark-card]'));
    new MutationObserver(look).observe(document, { childList: true, subtree: true });
  });
  await phone.share('https://example.org/cold', 'Cold');
  await phone.button('Cancel').click();
  await phone.see('What you shared is waiting.');
  await expectAccessible(phone);
  await phone.screenshot('lock-dark');
  expect(await phone.page.evaluate(() => window.sawCard)).toBe(false);

  await phone.page.reload();
  await phone.button('Approve').click();
  await expect.poll(() => phone.field('URL').inputValue()).toBe('https://example.org/cold');
});

test('locking hides an open menu or dialog, and keeps a half-typed form from the keyboard', async () => {
  const phone = await phoneWithLock();
  async function lockAndUnlock() {
    await phone.toBackground();
    await expectOnlyTheLock(phone);
    await phone.page.keyboard.type('xyz');
    await phone.page.keyboard.press('Escape');
    await phone.toForeground();
    await phone.button('Approve').click();
  }
  await phone.button('Add task').first().click();
  await phone.page.getByRole('dialog', { name: 'New task in Tasks.org (simulated)' }).waitFor();
  await lockAndUnlock();
  await phone.cards.first().getByRole('button', { name: 'More actions' }).click();
  await lockAndUnlock();
  await phone.page.getByRole('menuitem', { name: 'Edit' }).click();
  await phone.field('Description').fill('half a thought');
  await lockAndUnlock();
  expect(await phone.field('Description').inputValue()).toBe('half a thought');
});
