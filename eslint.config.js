const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, top to bottom. A directory imports only from those after it. */
const LAYERS = [
  ...['app', 'shell', 'beach', 'settings', 'saved-beaches', 'compare', 'map', 'search', 'forecast'],
  ...['morning-alerts', 'visibility', 'sync', 'planner', 'account', 'summaries'],
  ...['conditions', 'notices', 'tides', 'marine-life', 'sharing', 'live-updates', 'readings', 'navigation'],
  ...['preferences', 'catalog', 'units', 'time', 'api', 'storage', 'platform', 'ui'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: 'Imports run one way; see LAYERS in eslint.config.js.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'test-results', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '@/tests/*', '../*'] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { property: 'groupBy', message: 'Hermes lacks Object.groupBy and Map.groupBy.' },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
