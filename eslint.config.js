import js from '@eslint/js';
import jsdoc from 'eslint-plugin-jsdoc';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/test/**', 'e2e/**'];
const CONFIGURATION_FILES = ['**/*.cjs', '**/*.config.js'];
const NODE_FILES = ['server/**', 'scripts/**', 'plugins/**', 'dev/**', ...CONFIGURATION_FILES, ...TEST_FILES];
const DEVICE_FILES = ['index.js', 'App.js', 'app/**', 'packages/**'];
const BROWSER_FILES = ['app/platform/browser/**', 'console/**', 'dev/**', 'e2e/**'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Only tests and dev/ may import from dev/.' };
const SCREEN_IMPORTS = { regex: '(^|/)screens/', message: 'Imports point screens → hooks → services → packages.' };
const HOOK_IMPORTS = { regex: '(^|/)(hooks|components)/', message: 'A service imports no hook or component.' };
const APP_IMPORTS = { regex: '(^|/)(app|server)/|^(react|expo)', message: 'A package imports no app or server code.' };
const NODE_IMPORTS = { regex: '^node:', message: 'Device code has no Node modules.' };
const PACKAGE_IMPORTS = { regex: '^[^.]', message: 'The domain package has no dependencies.' };
const ICON_ROOT_IMPORT = { regex: '^@tamagui/lucide-icons$', message: 'Import each icon from icons/<Name>.' };
const NATIVE_IMPORTS = {
  regex:
    '^(expo-(media-library|secure-store|file-system|notifications|sharing|print|local-authentication|screen-capture)|@bugsnag/expo)',
  message: 'This module throws in a browser. Only app/platform/device/ may import it.',
};
const APP_RESTRICTIONS = [DEV_IMPORTS, NODE_IMPORTS, ICON_ROOT_IMPORT];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: [...TEST_FILES, ...CONFIGURATION_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  { ignores: ['**/node_modules/', '**/dist/', '**/.expo/', '**/.data/', 'android/', 'ios/', '**/*.d.ts'] },
  js.configs.recommended,
  {
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], process: 'readonly', requestAnimationFrame: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-irregular-whitespace': ['error', { skipStrings: true, skipTemplates: true, skipRegExps: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  // Metro resolves assets and lazily loaded screens through require().
  { files: ['app/**'], languageOptions: { globals: { require: 'readonly' } } },
  { files: BROWSER_FILES, languageOptions: { globals: globals.browser } },
  { files: ['app/**/*.test.js', 'app/test/**'], languageOptions: { globals: globals.jest } },
  {
    ignores: [...TEST_FILES, ...CONFIGURATION_FILES],
    plugins: { jsdoc },
    rules: {
      'jsdoc/require-jsdoc': ['error', { publicOnly: true, enableFixer: false }],
      'jsdoc/require-param': [
        'error',
        { checkDestructured: false, enableFixer: false, contexts: ['ExportNamedDeclaration > FunctionDeclaration'] },
      ],
      'jsdoc/require-param-type': 'error',
      'jsdoc/require-returns': ['error', { publicOnly: true }],
      'jsdoc/require-returns-type': 'error',
    },
  },
  {
    // Hermes lacks these features. Node and Chromium have them, so no test would notice.
    files: DEVICE_FILES,
    ignores: [...TEST_FILES, ...BROWSER_FILES],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'crypto', 'WebAssembly', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Intl', property: 'DisplayNames' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
      ],
    },
  },
  restrictImports(['server/src/**', 'server/scripts/**', 'scripts/**'], [DEV_IMPORTS]),
  restrictImports(['index.js', 'App.js', 'app/**', 'console/**'], [...APP_RESTRICTIONS, NATIVE_IMPORTS]),
  restrictImports(['app/hooks/**', 'app/components/**'], [...APP_RESTRICTIONS, NATIVE_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['app/services/**'], [...APP_RESTRICTIONS, NATIVE_IMPORTS, SCREEN_IMPORTS, HOOK_IMPORTS]),
  restrictImports(['app/platform/device/**'], [...APP_RESTRICTIONS, SCREEN_IMPORTS, HOOK_IMPORTS]),
  restrictImports(['packages/filing-set/**'], [DEV_IMPORTS, NODE_IMPORTS, APP_IMPORTS]),
  restrictImports(['packages/domain/**'], [DEV_IMPORTS, APP_IMPORTS, PACKAGE_IMPORTS]),
];
