module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/'],
  rules: {
    'react-hooks/exhaustive-deps': 'error',
    // React Navigation takes header buttons and tab icons as render props.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**', 'server/test/**', 'screenshots/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['server/**', 'scripts/**', 'bench/**', 'dev/**', 'test/**'],
      env: {node: true},
    },
  ],
};
