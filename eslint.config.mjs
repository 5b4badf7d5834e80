import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const FOLDERS = ['app', 'components', 'lib', 'db', 'domain', 'functions', 'console', 'scripts', 'dev', 'tests'];
const FIREBASE = '^(@firebase/|firebase($|[/-]))';

/** Lets `folder` import itself and `allowed`, and none of the `banned` patterns. */
function layer(folder, allowed, banned = [], ignores = []) {
  const others = FOLDERS.filter((name) => name !== folder).join('|');
  const exceptions = allowed.map((name) => `(?!${name}(/|$))`).join('');
  const patterns = [
    {
      regex: `^@/${exceptions}(${others})(/|$)`,
      message: `${folder}/ may import: ${[folder, ...allowed].join(', ')}.`,
    },
    { regex: '^\\.\\./', message: 'Import from another folder with "@/…", so that the layers can be checked.' },
    ...banned,
  ];
  return { files: [`${folder}/**/*.{ts,tsx}`], ignores, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const noFirebaseInViews = { regex: FIREBASE, message: 'Screens never call Firebase: go through lib/.' };

/** What browsers and Node have, so that no test would miss it, but a phone's JavaScript engine may not. */
const BEYOND_HERMES = [
  ...[
    'toSorted',
    'isWellFormed',
    'toWellFormed',
    'throwIfAborted',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map((property) => ({ property })),
  ...Object.entries({
    Array: ['fromAsync'],
    Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
    RegExp: ['escape'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
];
const BROWSER_GLOBALS = ['crypto', 'document', 'Iterator', 'localStorage', 'location', 'navigator', 'window'];
const notOnPhones = (entry) => ({ ...entry, message: 'Phones lack this. Do without it, or use it in a .web.ts twin.' });

export default defineConfig(
  globalIgnores([
    '**/node_modules',
    '**/dist',
    'tests/e2e/scratch',
    'drizzle',

    '.dev',
    '**/.expo',
    '**/functions/lib',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,components,lib,console}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error', 'no-console': 'error' },
  },
  {
    files: ['{app,components,console}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-fA-F]{6}\\b|rgba?\\(/]', message: 'Take colours from lib/theme/tokens.' },
      ],
    },
  },
  {
    files: ['{app,components,lib,db,domain}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...BEYOND_HERMES.map(notOnPhones)],
      'no-restricted-globals': ['error', ...[...BROWSER_GLOBALS, 'Buffer'].map((name) => notOnPhones({ name }))],
    },
  },
  layer('app', ['components', 'lib', 'domain'], [noFirebaseInViews]),
  layer('components', ['lib', 'domain'], [noFirebaseInViews]),
  layer(
    'components/ui',
    ['components/ui', 'lib/theme', 'lib/device', 'lib/format', 'domain/text'],
    [noFirebaseInViews],
  ),
  layer('lib', ['db', 'domain']),
  layer(
    'lib',
    ['db', 'domain'],
    [
      {
        regex: '^firebase/firestore',
        allowTypeImports: true,
        message: 'Use `documents`, which loads the SDK after launch.',
      },
    ],
    ['lib/firebase/firestore*.ts'],
  ),
  layer('db', ['domain'], [{ regex: FIREBASE, message: 'db/ is the device’s own storage.' }]),
  layer('domain', [], [{ regex: `${FIREBASE}|^(react|expo|@expo|node:)`, message: 'domain/ is pure TypeScript.' }]),
  layer('functions', ['domain']),
  layer('console', ['domain', 'lib/theme/tokens', 'lib/theme/mark', 'lib/format']),
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '(^|/)(dev|tests)/' }] }] },
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // jest.mock factories and jest.isolateModules can only use require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
