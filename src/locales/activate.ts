import { i18n, type Messages } from '@lingui/core';
import './pluralRules';

/* eslint-disable @typescript-eslint/no-require-imports -- Only the catalogue in use is evaluated, before the first frame. */
const CATALOGUES: Record<string, () => Messages> = {
  en: () => require('./en.po').messages,
  de: () => require('./de.po').messages,
  es: () => require('./es.po').messages,
  fr: () => require('./fr.po').messages,
};

const LANGUAGE_AND_REGION = /^([a-z]+)(?:-(?:[A-Z]{2}|\d{3})\b)?/;

/** Takes language tags in the user's order of preference. */
export function activateLanguage(preferred: readonly string[]): void {
  const known = preferred
    .map((tag) => LANGUAGE_AND_REGION.exec(tag))
    .find((match) => match?.[1] && CATALOGUES[match[1]]);
  const [regional = 'en', locale = 'en'] = known ?? [];
  if (regional === i18n.locales?.[0]) return;
  // The region decides how dates and numbers are written. The bare language follows it for the plural rules on Hermes,
  // which has no Intl.Locale and so matches nothing else.
  i18n.loadAndActivate({ locale, locales: [regional, locale], messages: CATALOGUES[locale]?.() ?? {} });
}
