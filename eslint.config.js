import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/test/**', 'e2e/**'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const tooling = {
  regex: '^@kkachi/(?!api$|rules$)|^\\.\\./(.*/)?(apps|packages|server|mobile|dev|e2e|bench|test)/|^msw',
  message: 'Shipped code imports only itself and the packages. Stand-ins are handed in by a dev entry.',
};
const phoneLibraries = {
  regex:
    '^(@notifee/|@dr\\.pogodin/|@invertase/|@react-native-[a-z-]+/|react-native-(webview|keychain|device-info|background-fetch|get-random-values|config)$)',
  message: 'Only src/infrastructures may import a library that needs a phone.',
};
const adapters = { regex: '/infrastructures/', message: 'Only an entry point wires adapters. Use a port.' };
const screens = { regex: '^\\.\\./(.*/)?app/', message: 'Entities, ports and use cases know nothing of screens.' };
const iconIndex = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The index adds 1.9 MB to the bundle. Import lucide-react-native/icons/NAME.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/test-results/', 'apps/mobile/android/', 'apps/mobile/ios/']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      'import-sort/exports': 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/test/**', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.{ts,tsx}'], ignores: tests, rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' } },
  {
    files: ['apps/mobile/src/**', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/*/src/**', 'packages/*/src/**'],
    rules: { ...forbid(tooling), 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['apps/*/src/**', 'packages/*/src/**'],
    ignores: ['apps/server/src/{main,ops}.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only an entry point reads settings.' },
      ],
    },
  },
  { files: ['apps/mobile/src/app/**'], rules: forbid(tooling, phoneLibraries, adapters, iconIndex) },
  {
    files: ['apps/mobile/src/{entities,repositories,usecases}/**'],
    rules: forbid(tooling, phoneLibraries, adapters, screens),
  },
);
