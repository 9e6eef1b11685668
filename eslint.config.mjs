import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'native-tests/**'];

const MAY_IMPORT = {
  core: [],
  locales: [],
  sandbox: ['core/articles/jobs.ts', 'core/articles/text.ts', 'core/links', 'core/pages', 'core/text'],
  device: ['core/ports.ts', 'core/links/webAddress.ts', 'core/text/fold.ts'],
  ui: ['locales'],
  features: ['core/index.ts', 'device', 'locales', 'ui'],
};

/** Low to high. Each imports only from those before it, so no cycle can form between them. */
const CORE_FOLDERS = [
  ...['support', 'text', 'log', 'db', 'links', 'bookmark', 'pages', 'nextcloud', 'outbox', 'mirror', 'library'],
  ...['reading', 'images', 'articles', 'transfer', 'sync', 'sharing', 'accounts'],
];

const zone = (folder, allowed) => ({ target: `src/${folder}`, from: 'src', except: [folder, ...allowed] });
const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => zone(folder, allowed)),
  { target: 'src', from: ['stand-in', 'preview', 'bench', 'e2e'] },
  { target: 'src', from: '**/testing/**' },
  { target: 'stand-in', from: 'src' },
  ...readdirSync(`${import.meta.dirname}/src/core`)
    .filter((name) => !name.includes('.') && name !== 'testing')
    .map((folder) => ({
      target: `src/core/${folder}`,
      from: 'src/core',
      except: ['ports.ts', folder, ...CORE_FOLDERS.slice(0, Math.max(CORE_FOLDERS.indexOf(folder), 0))],
      message: 'See CORE_FOLDERS in eslint.config.mjs.',
    })),
];

const PORT_ONLY = 'The core gets this through a port.';
const DEVICE_GLOBALS =
  'fetch setTimeout setInterval setImmediate performance crypto window document navigator process Buffer';

const OWNED_TABLES = { outbox: 'outbox|undo', mirror: 'server_[a-z]+|own_writes' };

/** For all of the core but `owner`'s tables. */
const coreSyntax = (owner) => [
  'error',
  { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PORT_ONLY },
  ...Object.entries(OWNED_TABLES)
    .filter(([folder]) => folder !== owner)
    .map(([folder, tables]) => {
      const sql = `/(FROM|JOIN|INTO|UPDATE)\\s+(${tables})\\b/`;
      const selector = `Literal[value=${sql}], TemplateElement[value.raw=${sql}]`;
      return { selector, message: `Only core/${folder} has SQL on this table.` };
    }),
];

export default ts.config(
  { ignores: ['dist', 'android', 'ios', 'public/sql', '.cache', '.expo'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] },
  },
  { files: ['**/*.{js,cjs}', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,stand-in,preview,plugins}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'no-console': 'error', 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(@?react|@?expo|@lingui/|node:|zustand$)', message: 'The core is plain TypeScript.' }],
        },
      ],
      'no-restricted-globals': ['error', ...DEVICE_GLOBALS.split(' ').map((name) => ({ name, message: PORT_ONLY }))],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: PORT_ONLY },
        { object: 'Math', property: 'random', message: PORT_ONLY },
      ],
      'no-restricted-syntax': coreSyntax(),
    },
  },
  ...Object.keys(OWNED_TABLES).map((owner) => ({
    files: [`src/core/${owner}/*.ts`],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': coreSyntax(owner) },
  })),
  { files: ['src/core/db/migrations/*.ts'], rules: { 'no-restricted-syntax': 'off' } },
);
