import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { describe, expect, test } from 'vitest';

const config = getConfig();
const [catalogue] = await getCatalogs(config);
const inSource = await catalogue.collect();
const entriesOf = async (locale) => Object.values(await catalogue.read(locale));

const placeholdersIn = (tokens) => tokens.filter(Array.isArray);
const branchesOf = ([, kind, branches]) =>
  kind === 'plural' ? Object.entries(branches).filter(([form]) => form !== 'offset') : [];

/** The names that a message fills in, in any of its plural forms. */
function namesIn(tokens) {
  const names = placeholdersIn(tokens).flatMap((placeholder) => [
    placeholder[0],
    ...branchesOf(placeholder).flatMap(([, branch]) => namesIn(branch)),
  ]);
  return [...new Set(names)].sort();
}

/** Each plural form, with the names in it and whether it shows the number. */
const pluralFormsIn = (tokens) =>
  placeholdersIn(tokens).flatMap((placeholder) =>
    branchesOf(placeholder).map(([form, branch]) =>
      [placeholder[0], form, branch.includes('#'), ...namesIn(branch)].join(' '),
    ),
  );

test.each(config.locales)('%s has exactly the messages of the source (run `npm run extract`)', async (locale) => {
  const messages = (entries) => entries.map(({ message }) => message).sort();
  expect(Object.keys(inSource).length).toBeGreaterThan(0);
  expect(messages(await entriesOf(locale))).toEqual(messages(Object.values(inSource)));
});

describe.each(config.locales.filter((locale) => locale !== config.sourceLocale))('%s', async (locale) => {
  const entries = await entriesOf(locale);

  test('every message is translated', () => {
    // A word or two may well be the same in both languages.
    const leftInEnglish = ({ message, translation }) => translation === message && / \w+ \w+/.test(message);
    const untranslated = entries.filter((entry) => !entry.translation || leftInEnglish(entry));
    expect(untranslated.map(({ message }) => message)).toEqual([]);
  });

  test('every translation has the placeholders and plural forms of its message', () => {
    for (const { message, translation } of entries.filter((entry) => entry.translation)) {
      const [english, translated] = [message, translation].map((text) => compileMessageOrThrow(text));
      expect.soft(namesIn(translated), translation).toEqual(namesIn(english));
      expect.soft(pluralFormsIn(translated), translation).toEqual(expect.arrayContaining(pluralFormsIn(english)));
    }
  });
});
