const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Top to bottom. A layer imports only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores', 'services'],
  ['lib'],
  ['theme'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORT = {
  regex: '^(@dev|(\\.\\./)+dev)/',
  message: 'src/ must not import from dev/.',
};
const NATIVE_ADAPTER_IMPORT = {
  regex: '(^@|\\.\\.)/services/native/',
  message: 'Only an entry point imports a native adapter. Call useServices().',
};

function createLayerConfig(layer, rowIndex) {
  const forbiddenLayers = LAYERS.slice(0, rowIndex + 1)
    .flat()
    .filter((name) => name !== layer);
  const layerPatterns = forbiddenLayers.map((name) => ({
    regex: `^(@/|(\\.\\./)+)${name}(/|$)`,
    message: `src/${layer} must not import from src/${name}.`,
  }));
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORT, NATIVE_ADAPTER_IMPORT, ...layerPatterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/dist-web/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/lib/api/generated/',
  ]),
  expoConfig,
  {
    // tsc reports these errors. The rules parse every imported package, which is slow.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    // These run in Node, where Metro does not inline environment variables.
    files: ['**/*.js', 'app.config.ts'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright fixtures take a callback named `use`, which is not a React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['index.ts', 'src/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT] }] },
  },
  ...LAYERS.flatMap((row, rowIndex) => row.map((layer) => createLayerConfig(layer, rowIndex))),
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/(^|\\[)(#[0-9a-fA-F]{3,8}\\b|(rgb|hsl)a?\\()/]',
          message: 'Colour values belong in src/theme.',
        },
      ],
    },
  },
]);
