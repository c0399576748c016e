import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import {
  colourSyntax,
  systemAlert,
  unstyledSyntax,
  untranslatedSyntax,
} from './scripts/lint/interface.js';
import { frameworkFreeRules, layerRules } from './scripts/lint/layers.js';
import { browserGlobals, hermesProperties, hermesSyntax } from './scripts/lint/phone.js';

const TESTS = ['**/*.test.js', '**/testing/**'];
const APP_CONFIG = ['app/*.config.*', 'app/plugins/**'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', 'data/', 'test-results/']),
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      // Libraries such as i18next and Papa Parse are meant to be used through their default export.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 350],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{server,scripts,e2e,bench,bin}/**', ...APP_CONFIG, ...TESTS],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // Playwright's fixtures are no React hooks, and must destructure their first argument.
    files: ['e2e/**', 'server/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['app/**/*.native.test.js', 'app/testing/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['{app,core,server}/**'], ignores: TESTS, rules: layerRules },
  { files: ['{core,server,app/data}/**'], rules: frameworkFreeRules },
  {
    files: ['{app,core}/**'],
    ignores: [...TESTS, ...APP_CONFIG],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', ...hermesProperties, systemAlert],
      'no-restricted-syntax': [
        'error',
        ...hermesSyntax,
        ...colourSyntax,
        ...unstyledSyntax,
        ...untranslatedSyntax,
      ],
    },
  },
  { files: ['{app,core}/theme/**'], rules: { 'no-restricted-syntax': ['error', ...hermesSyntax] } },
  {
    files: ['{app,core}/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: { 'no-restricted-globals': ['error', ...browserGlobals] },
  },
]);
