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
  device: ['core/ports.ts', 'core/links/webAddress.ts'],
  ui: ['locales'],
  features: ['core/index.ts', 'device', 'locales', 'ui'],
};

const zone = (folder, allowed) => ({ target: `src/${folder}`, from: 'src', except: [folder, ...allowed] });
const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => zone(folder, allowed)),
  { target: 'src', from: ['stand-in', 'preview', 'bench', 'e2e'] },
  { target: 'src', from: '**/testing/**' },
  { target: 'stand-in', from: 'src' },
];

const PORT_ONLY = 'The core gets this through a port.';
const DEVICE_GLOBALS =
  'fetch setTimeout setInterval setImmediate performance crypto window document navigator process Buffer';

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
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PORT_ONLY },
      ],
    },
  },
);
