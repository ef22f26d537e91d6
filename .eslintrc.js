module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', '!.*.js'],
  overrides: [
    { files: ['tests/**'], env: { jest: true } },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      // Visible text belongs in locales/.
      files: ['src/**/*.tsx', 'desktop/**/*.tsx'],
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
      files: ['src/hooks/{junk,deletion}/**'],
      rules: { 'no-bitwise': 'off' },
    },
    {
      files: ['desktop/**', 'bench/**', 'tests/**'],
      env: { node: true, browser: true, es2021: true },
    },
  ],
};
