import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'test/**'];
const NOT_IN_HERMES = 'Hermes does not implement this built-in.';

export default [
  { ignores: ['build/', 'android/', 'ios/', 'vendor/'] },
  ...reactNativeConfig,
  {
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{mjs,jsx}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['{src,dev,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules),
      ),
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      'react-native/no-unused-styles': 'error',

      // A falsy string or number left of && would render as text outside <Text>.
      '@typescript-eslint/strict-boolean-expressions': [
        'error',
        { allowString: false, allowNumber: false, allowNullableBoolean: true },
      ],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'Buffer', 'crypto', 'process'].map(name => ({
          name,
          message: NOT_IN_HERMES,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map(property => ({
          property,
          message: NOT_IN_HERMES,
        })),
        ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map(property => ({
          object: 'Intl',
          property,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/NAME; the index adds 2.3 MB of bytecode.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'jest/expect-expect': 'error' },
  },
  {
    // These run in Node and pass functions to the browser.
    files: ['{e2e,bench,scripts}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
];
