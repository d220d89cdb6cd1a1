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
        {
          selector:
            ':matches(Property[key.name=/^(title|message|description|.*[lL]abel)$/], CallExpression[callee.name="showSnackbar"]) > Literal[value=/[a-zA-Z]/]',
          message: 'Take user-facing text from src/i18n/translations.',
        },
      ],
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: TEXT_ATTRIBUTES }, callees: { exclude: ['.*'] } },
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
