const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, lowest layer first. A directory imports only its own and lower layers. */
const LAYERS = [
  ['domain'],
  ['services', 'i18n', 'theme'],
  ['lib'],
  ['contexts'],
  ['components', 'layouts', 'hooks'],
  ['screens'],
  ['navigation'],
  ['App.tsx', 'AppProviders.tsx', 'WidgetConfigurationApp.tsx'],
  ['adapters', 'widgets'],
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
  message: 'A layer must not import a higher layer; see docs/architecture.md.',
}));

const screenZones = readdirSync('./src/screens').map((name) => ({
  target: `./src/screens/${name}`,
  from: './src/screens',
  except: [`./${name}`],
  message: 'A screen directory must not import another; move shared code to src/components.',
}));

const releaseZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './scripts'],
  message: 'Release code must not import development code.',
};

const barrelImports = ['heroui-native', 'lucide-react-native', 'date-fns', 'date-fns/locale'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the subpath; Metro bundles every module behind a barrel file.',
  }),
);

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

module.exports = defineConfig(
  { ignores: ['android', 'ios', '**/build', '**/.expo', '**/uniwind-types.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, releaseZone] },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'fetch'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in src/theme or global.css.',
        },
        {
          selector:
            'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes)$/], NewExpression[callee.name="Date"][arguments.length>1]',
          message: 'Hermes caches the local UTC offset; use domain/timeZone.ts.',
        },
        {
          selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
          message: 'Import from the defining module instead of re-exporting.',
        },
      ],
    },
  },
);
