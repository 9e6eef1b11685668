import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { BrowserContext } from 'playwright-core';

export interface Language {
  /** The browser's language. */
  locale: string;
  /** What the app shows for an English message. */
  say(message: string, values?: object): string;
  install?(context: BrowserContext): Promise<unknown>;
}

const [catalogue] = await getCatalogs(getConfig());

export async function language(locale: string): Promise<Language> {
  const entries = Object.values(await catalogue.read(locale));
  const messages = Object.fromEntries(entries.map(({ message, translation }) => [message, translation]));
  const i18n = setupI18n({ locale, messages: { [locale]: messages } });
  return { locale, say: (message, values) => i18n._(message, values) };
}

/** English with every message ⟦in brackets⟧. The app ships no such catalogue: it is handed over as the German one is read. */
export async function pseudoLanguage(): Promise<Language> {
  const english = await language('en');
  const entries = Object.entries(await catalogue.read('en'));
  const messages = Object.fromEntries(entries.map(([id, { message }]) => [id, compileMessage(`⟦${message}⟧`)]));
  return {
    locale: 'de',
    say: (message, values) => `⟦${english.say(message, values)}⟧`,
    install: (context) =>
      context.addInitScript((pseudo) => {
        const { parse } = JSON;
        const [anId] = Object.keys(pseudo);
        JSON.parse = (...args) => {
          const value = parse(...args);
          return value?.[anId] ? pseudo : value;
        };
      }, messages),
  };
}
