const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const { APP_FEATURES } = require('./feature-order.mjs');
const { assertFeaturesListed } = require('./server/eslint-feature-check.mjs');
const { HERMES_RULES } = require('./server/eslint-hermes-rules.mjs');

const PRODUCTION_LAYERS = [
  'index.tsx',
  'app-root.tsx',
  'app',
  'components',
  'hooks',
  'services',
  'utils',
  'constants',
  'types',
];
/** A layer imports only itself and the layers after it. */
const LAYERS = ['tests', 'dev', ...PRODUCTION_LAYERS];

const FEATURE_LAYERS = ['components', 'hooks', 'utils'];

assertFeaturesListed(APP_FEATURES, FEATURE_LAYERS);

function listFeatureDirectories(feature) {
  return FEATURE_LAYERS.map((layer) => `${layer}/${feature}`);
}

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run down this list: ${LAYERS.join(', ')}.`,
  })),
  ...APP_FEATURES.slice(1).map((feature, index) => ({
    target: listFeatureDirectories(feature),
    from: APP_FEATURES.slice(0, index + 1).flatMap(listFeatureDirectories),
    message: `${feature}/ may import only the features after it in feature-order.mjs.`,
  })),
  {
    target: PRODUCTION_LAYERS,
    from: 'server',
    except: ['src/shared'],
    message: 'The app may import only server/src/shared.',
  },
  {
    target: 'dev',
    from: 'server',
    except: ['src/shared', 'dev/test-logins.ts'],
    message: 'dev/ may import only server/src/shared and server/dev/test-logins.',
  },
];

module.exports = defineConfig(
  globalIgnores([
    'server',
    'android',
    'ios',
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'types/api.generated.ts',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: ['error', 'always'],
      'simple-import-sort/imports': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: PRODUCTION_LAYERS.flatMap((layer) => [layer, `${layer}/**/*.{ts,tsx}`]),
    rules: HERMES_RULES,
  },
);
