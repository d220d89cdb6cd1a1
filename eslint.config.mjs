import javascript from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEXT_ATTRIBUTES = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'placeholder',
  '.*[lL]abel',
  '.*[tT]itle',
  'message',
  'description',
  'hint',
  'error',
];

const TEXT_PARENT_SELECTOR =
  ':matches(Property[key.name=/^(title|message|description|.*[lL]abel)$/], CallExpression[callee.name="showSnackbar"])';
const PROSE_PATTERN = /^[A-Z]|[a-z] | [a-z]/;

const HERMES_MESSAGE = 'It may be missing from Hermes on Android or iOS.';

const UNSUPPORTED_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'MessageChannel',
  'ReadableStream',
  'sessionStorage',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];

const UNSUPPORTED_STATIC_METHODS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  URL: ['canParse', 'parse'],
};

const UNSUPPORTED_METHODS = ['formatRange', 'isWellFormed', 'throwIfAborted', 'toSorted', 'toWellFormed'];

/** `DateTimeFormat` is excluded: its polyfill has only English data, so it formats every locale as English. */
const SUPPORTED_INTL_PROPERTIES = ['Collator', 'getCanonicalLocales', 'Locale', 'NumberFormat', 'PluralRules'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/build']),
  javascript.configs.recommended,
  {
    files: ['**/*.js', '**/*.cjs'],
    languageOptions: {
      globals: { __dirname: 'readonly', module: 'readonly', process: 'readonly', require: 'readonly' },
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.strict],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      // The plugin checks only JSX, so these selectors cover text passed to sheets and snackbars.
      'no-restricted-syntax': [
        'error',
        ...[`Literal[value=${PROSE_PATTERN}]`, `TemplateLiteral > TemplateElement[value.raw=${PROSE_PATTERN}]`].map(
          (literalSelector) => ({
            selector: `${TEXT_PARENT_SELECTOR} > ${literalSelector}`,
            message: 'Take user-facing text from src/i18n/translations.',
          }),
        ),
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': { include: TEXT_ATTRIBUTES },
          'object-properties': { exclude: ['returnKeyType', 'submitBehavior'] },
          callees: { exclude: ['.*'] },
          // A string with no letter, or a snake_case error reason, needs no translation.
          words: { exclude: [/^\P{L}+$/u, /^[a-z]+(_[a-z]+)+$/] },
        },
      ],
    },
  },
  {
    // Tests run on Node and the preview in a browser, so neither detects a feature that is missing on a phone.
    files: ['index.js', '*.tsx', '{src,domain/src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        { globals: UNSUPPORTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })), checkGlobalObject: true },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', allowProperties: SUPPORTED_INTL_PROPERTIES },
          ...Object.entries(UNSUPPORTED_STATIC_METHODS).flatMap(([object, properties]) =>
            properties.map((property) => ({ object, property })),
          ),
          ...UNSUPPORTED_METHODS.map((property) => ({ property })),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    // React Navigation's documented patterns for lazy screens and for typing `useNavigation`.
    files: ['src/navigation/**'],
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['__tests__/**'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'assert*', 'fc.assert'] }],
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
