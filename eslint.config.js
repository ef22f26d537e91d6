const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const NO_ARIA_LIVE = {
  selector: 'JSXAttribute[name.name="aria-live"]',
  message: 'It is silent on Android: use Live.',
};

const NOT_A_TEXT =
  ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(\\w*Text|Heading|Note|Line)$/])';
const WORDS =
  ':matches(Literal[value=type(string)], TemplateLiteral, CallExpression[callee.name="t"], CallExpression[callee.object.name="format"])';

/** A browser shows words that lie directly in a View. A phone drops them, and a debug build reports an error. */
const NO_RAW_TEXT = [
  `${NOT_A_TEXT} > JSXText[value=/\\S|^ +$/]`,
  `${NOT_A_TEXT} > JSXExpressionContainer > ${WORDS}`,
  `${NOT_A_TEXT} > JSXExpressionContainer > :matches(LogicalExpression, ConditionalExpression) > ${WORDS}`,
].map(selector => ({ selector, message: 'Text must lie inside a text component, such as Note.' }));

module.exports = [
  { ignores: ['**/build/'] },
  // The project has no Flow, and that plugin does not run on ESLint 9.
  ...reactNative.filter(({ plugins }) => !plugins?.['ft-flow']),
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    // Visible text belongs in locales/.
    files: ['{src,desktop}/**/*.tsx'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': ['error', NO_ARIA_LIVE],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    rules: { 'no-restricted-syntax': ['error', NO_ARIA_LIVE, ...NO_RAW_TEXT] },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/controls/TextField.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native-paper',
          importNames: ['TextInput'],
          message: 'It stays left-aligned in Arabic: use TextField.',
        },
      ],
    },
  },
  {
    // Cautions are bit flags.
    files: ['src/hooks/{scan,similar,suggestions,clean,operations}/**'],
    rules: { 'no-bitwise': 'off' },
  },
  {
    files: ['{desktop,bench,tests}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
