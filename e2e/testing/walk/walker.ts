import type { Locator, Page } from 'playwright-core';
import type { Language } from '../language';
import type { Phone } from '../phone';

/**
 * Resolves when the page has stopped changing, or has gone on for as long as only a spinner does. It counts frames, since
 * time also passes while a busy machine draws nothing.
 */
export const rest = (page: Page) =>
  page.evaluate(async () => {
    const [QUIET_FRAMES, MOST_FRAMES] = [6, 120];
    let quiet = 0;
    const changes = new MutationObserver(() => (quiet = 0));
    changes.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    for (let frame = 0; frame < MOST_FRAMES && quiet++ < QUIET_FRAMES; frame++)
      await new Promise(requestAnimationFrame);
    changes.disconnect();
  });

/** Uses the app in any language: controls are named by their English message. */
export function createWalker(phone: Phone, { say }: Language, onStop: (name: string) => Promise<void>) {
  const { page } = phone;
  const control = (role: Parameters<typeof page.getByRole>[0], name: string) =>
    page.getByRole(role, { name, exact: true }).first();
  const button = (message: string, values?: object) => control('button', say(message, values));
  const text = (message: string, values?: object) =>
    page.getByText(say(message, values)).filter({ visible: true }).first();
  // Under a sheet that is still closing, a field would take no text.
  const field = (message: string, values?: object) =>
    phone.field(say(message, values)).and(page.locator(':not([inert] *)'));
  const dialog = page.getByRole('dialog');

  return {
    phone,
    say,
    control,
    button,
    text,
    field,
    dialog,
    press: (message: string, values?: object) => button(message, values).click(),
    tab: (name: string) => page.getByTestId(`tab-${name}`).click(),
    choose: (message: string) => control('menuitem', say(message)).click(),
    type: (message: string, value: string) => field(message).fill(value),
    /** From Connect, to the end of the first sync. */
    async signIn() {
      await phone.approveLogin(say('Connect'));
      await button('synced').waitFor();
    },
    /** Has the screen inspected, once it shows `sign`. */
    async stop(name: string, sign: Locator) {
      await sign.first().waitFor();
      await rest(page);
      await onStop(name);
    },
  };
}

export type Walker = ReturnType<typeof createWalker>;
