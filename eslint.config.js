const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

/** From the bottom up. A layer imports only those before it. */
const LAYERS = ['core', 'ui', 'lib', 'data', 'state', 'features'];
const TESTS = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];

const folders = (layers) => layers.map((layer) => `./src/${layer}`);
const zones = [
  ...LAYERS.map((layer, i) => ({
    target: `./src/${layer}`,
    from: [...folders(LAYERS.slice(i + 1)), './app', './bench'],
  })),
  { target: ['./tools', './map-page'], from: [...folders(LAYERS.slice(1)), './app'] },
  { target: './app', from: folders(LAYERS.slice(0, -1)) },
];
const sourceOnly = { target: ['./src', './app'], from: ['./tools', './testing', './map-page'] };

module.exports = [
  { ignores: ['.cache', '.expo', 'android', 'ios', 'coverage', 'dist', '**/*.generated.*'] },
  ...expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...zones, sourceOnly] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Node and TypeScript accept these; the phone's engine does not have them.
    files: ['src/**/*.{ts,tsx}', 'app/**/*.tsx'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'WebAssembly', 'crypto', 'Buffer', 'Worker'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'groupBy' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
      ],
    },
  },
  {
    files: ['src/core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|zustand|node:|@notifee|@bugsnag|@core/)',
              message: 'src/core is pure TypeScript, and imports its own files by relative path.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js', 'tools/**', 'bench/**'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // A test relaunches the app by resetting its modules and requiring them again.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
];
