import type { Locator } from 'playwright-core';
import type { Language } from '../language';
import type { Phone } from '../phone';

/** Resolves when the page has stopped changing, or has gone on for as long as only a spinner does. */
function atRest() {
  return new Promise<void>((resolve) => {
    const finish = () => (changes.disconnect(), resolve());
    let quiet = setTimeout(finish, 100);
    const changes = new MutationObserver(() => {
      clearTimeout(quiet);
      quiet = setTimeout(finish, 100);
    });
    changes.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    setTimeout(finish, 2000);
  });
}

/** Uses the app in any language: controls are named by their English message. */
export function createWalker(phone: Phone, { say }: Language, onStop: (name: string) => Promise<void>) {
  const { page } = phone;
  const control = (role: Parameters<typeof page.getByRole>[0], name: string) =>
    page.getByRole(role, { name, exact: true }).first();
  const button = (message: string, values?: object) => control('button', say(message, values));
  const text = (message: string, values?: object) =>
    page.getByText(say(message, values)).filter({ visible: true }).first();
  const field = (message: string, values?: object) => phone.field(say(message, values));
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
    /** Has the screen inspected, once it shows `sign`. */
    async stop(name: string, sign: Locator) {
      await sign.first().waitFor();
      await page.evaluate(atRest);
      await onStop(name);
    },
  };
}

export type Walker = ReturnType<typeof createWalker>;
