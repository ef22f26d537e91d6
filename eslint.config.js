const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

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
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="aria-live"]',
          message: 'It is silent on Android: use Live.',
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
