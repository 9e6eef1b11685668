import { i18n } from '@lingui/core';
import { plural } from '@lingui/core/macro';
import { activateLanguage } from './activate';

test('the first system language that has a catalogue is used, and else English', () => {
  activateLanguage(['nl-BE', 'de-AT', 'en']);
  expect(i18n.locale).toBe('de');
  activateLanguage(['ja']);
  expect(i18n.locale).toBe('en');
});

test('numbers are written as in the region', () => {
  const written = (tag) => (activateLanguage([tag]), i18n.number(1234.5));
  expect(['es-MX', 'de-DE', 'en-US@posix', 'ja-JP'].map(written)).toEqual(['1,234.5', '1.234,5', '1,234.5', '1,234.5']);
});

test('plurals follow the language on an engine without Intl.Locale, as Hermes is', () => {
  jest.replaceProperty(globalThis, 'Intl', Object.create(Intl, { Locale: { value: undefined } }));
  const none = () => plural(0, { one: '# singular', other: '# plural' });
  activateLanguage(['fr-CA']);
  expect(none()).toBe('0 singular');
  activateLanguage(['en-GB']);
  expect(none()).toBe('0 plural');
});
