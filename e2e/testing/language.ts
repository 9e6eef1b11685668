import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Page } from 'playwright-core';

export interface Language {
  locale: string;
  /** What the app shows for an English message. */
  say(message: string, values?: object): string;
  install?(page: Page): Promise<unknown>;
}

/** Characters of no width. */
export const [OPEN, CLOSE] = ['\u2063', '\u2064'];

const [catalogue] = await getCatalogs(getConfig());
const [english, german] = await Promise.all([catalogue.read('en'), catalogue.read('de')]);

function speaker(locale: string, entries: typeof english): Language['say'] {
  const messages = Object.fromEntries(Object.values(entries).map(({ message, translation }) => [message, translation]));
  const i18n = setupI18n({ locale, messages: { [locale]: messages } });
  return (message, values) => i18n._(message, values);
}

export const ENGLISH: Language = { locale: 'en', say: speaker('en', english) };

const sayInGerman = speaker('de', german);
const marked = Object.entries(german).map(([id, { translation }]) => [id, compileMessage(OPEN + translation + CLOSE)]);

/** German with every message between `OPEN` and `CLOSE`. The app ships no such catalogue: it is handed over as the German one is read. */
export const MARKED_GERMAN: Language = {
  locale: 'de',
  say: (message, values) => OPEN + sayInGerman(message, values) + CLOSE,
  install: (page) =>
    page.addInitScript((messages) => {
      Object.defineProperty(navigator, 'languages', { value: ['de'] });
      const { parse } = JSON;
      const [anId] = Object.keys(messages);
      JSON.parse = (...args) => {
        const value = parse(...args);
        return value?.[anId] ? messages : value;
      };
    }, Object.fromEntries(marked)),
};
