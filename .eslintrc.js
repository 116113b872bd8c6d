const TEST_FILES = ['**/*.test.*', 'e2e/**', 'dev/testing/**'];

/** Builds a zone in which files under `target` may not import files under `from`. */
const forbidImports = (target, from) => ({ target, from });

const UNSUPPORTED_HERMES_INTL_APIS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: [
    'android/',
    'ios/',
    'dist/',
    'dev/public/vendor/',
    'test-results/',
    'playwright-report/',
  ],
  settings: {
    'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    '@typescript-eslint/consistent-type-imports': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          forbidImports(['index.js', 'App.tsx', 'src', 'contract', 'server'], ['dev', 'bench']),
          forbidImports(['App.tsx', 'src', 'contract'], 'server'),
          forbidImports(['contract', 'server'], 'src'),
          forbidImports(
            ['App.tsx', 'src/!(services)/**', 'src/services/!(native)/**', 'src/services/*.ts'],
            'src/services/native',
          ),
          forbidImports('src/!(screens|navigation)/**', 'src/screens'),
          forbidImports(['src/services', 'src/stores'], ['src/api', 'src/hooks']),
          forbidImports('server/src/db', ['server/src/modules', 'server/src/access']),
          forbidImports('server/src/access', 'server/src/modules'),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    { files: ['*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    {
      files: ['App.tsx', 'src/**', 'contract/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-properties': [
          'error',
          ...UNSUPPORTED_HERMES_INTL_APIS.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement this API.',
          })),
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message: 'Import lucide-react-native/icons/NAME: the index adds 2.3 MB.',
              },
            ],
          },
        ],
      },
    },
    {
      files: TEST_FILES,
      rules: {
        'import/no-restricted-paths': 'off',
        'jest/valid-expect': ['error', { maxArgs: 2 }],
      },
    },
  ],
};
