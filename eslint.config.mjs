import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const UI_LAYERS = ['screens', 'navigation', 'components', 'theme'];
const DEV_PATTERN = { regex: '(^@tallyberry|/)dev(/|$)', message: 'The app must build without dev/.' };

/** The directories of mobile/src that each directory must not import. */
const FORBIDDEN_LAYERS = {
  domain: [...UI_LAYERS, 'queries', 'commands', 'database', 'sync', 'auth', 'kiosk', 'services'],
  database: [...UI_LAYERS, 'queries', 'commands', 'sync', 'auth', 'kiosk', 'api'],
  commands: [...UI_LAYERS, 'queries', 'sync', 'auth', 'kiosk', 'api'],
  api: [...UI_LAYERS, 'queries', 'commands', 'database', 'sync', 'auth', 'kiosk'],
  sync: [...UI_LAYERS, 'queries', 'commands', 'auth', 'kiosk'],
  auth: [...UI_LAYERS, 'queries'],
  kiosk: [...UI_LAYERS, 'queries'],
  queries: UI_LAYERS,
  components: ['screens', 'navigation', 'queries', 'commands', 'database', 'sync', 'api', 'auth'],
  screens: ['commands', 'database', 'sync', 'api'],
};

const layerZones = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: layer,
  from: forbiddenLayers,
  message: `${layer}/ must not import ${forbiddenLayers.join(', ')}.`,
}));

const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
].map((property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }));

export default defineConfig(
  globalIgnores(['**/build/', '**/.expo/', '*/android/', '*/ios/', 'mobile/src/api/schema.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // The compiler reports these.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      // React Native renders no HTML entities.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['mobile/**'], rules: { 'no-restricted-imports': ['error', { patterns: [DEV_PATTERN] }] } },
  {
    files: ['mobile/src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_INTL_APIS],
      'import/no-restricted-paths': [
        'error',
        { basePath: `${import.meta.dirname}/mobile/src`, zones: layerZones },
      ],
    },
  },
);
