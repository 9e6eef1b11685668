import { i18n, type Messages } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import './pluralRules';

/* eslint-disable @typescript-eslint/no-require-imports -- Only the catalogue in use is evaluated, before the first frame. */
const CATALOGUES: Record<string, () => Messages> = {
  // The English text stands in the source.
  en: () => ({}),
  de: () => require('./de.po').messages,
  es: () => require('./es.po').messages,
  fr: () => require('./fr.po').messages,
};

/** Takes language tags in the user's order of preference. */
export function activateLanguage(preferred: readonly string[]): void {
  // Without its region: the plural rules on Hermes match only a bare language, as it has no Intl.Locale.
  const languages = preferred.map((tag) => tag.toLowerCase().replace(/-.*/, ''));
  const locale = languages.find((language) => language in CATALOGUES) ?? 'en';
  if (locale === i18n.locale) return;
  i18n.loadAndActivate({ locale, messages: CATALOGUES[locale]?.() ?? {} });
}

// Production builds would otherwise show a message that is in no catalogue with its placeholders unfilled.
const compiled = new Map<string, ReturnType<typeof compileMessage>>();
i18n.setMessagesCompiler((message) => {
  const result = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, result);
  return result;
});
