import path from 'node:path';

import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescriptEslint from 'typescript-eslint';

import { assertFeaturesListed } from './eslint-feature-check.mjs';
import { HERMES_RULES } from './eslint-hermes-rules.mjs';
import { SERVER_FEATURES } from './feature-order.mjs';

/** A layer imports only itself and the layers after it. The files directly in src/ come first. */
const LAYERS = [
  'pages',
  'routes',
  'middleware',
  'jobs',
  'user-data',
  'features',
  'database',
  'lib',
  'shared',
];
const TOP_MODULES = ['config', 'create-app', 'start-server', 'backups', 'dev', 'tests', 'bench'];

function restrictImports(files, regex, message) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

function matchDirectories(names) {
  return `^(\\.\\./)+(${names.join('|')})(/|$)`;
}

function listModulesAbove(layer) {
  return [...TOP_MODULES, ...LAYERS.slice(0, LAYERS.indexOf(layer))];
}

function restrictLayerImports(layer, index) {
  return restrictImports(
    [`src/${layer}/**`],
    matchDirectories(listModulesAbove(layer)),
    `${layer}/ may import only ${LAYERS.slice(index).join(', ')}.`,
  );
}

function restrictFeatureImports(feature, index) {
  return restrictImports(
    [`src/features/${feature}/**`],
    matchDirectories([...listModulesAbove('features'), ...SERVER_FEATURES.slice(0, index)]),
    `${feature}/ may import only lower layers, and the features after it in feature-order.mjs.`,
  );
}

assertFeaturesListed(SERVER_FEATURES, [path.join(import.meta.dirname, 'src/features')]);

export default defineConfig(
  globalIgnores(['dist', '.dev-data']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
  },
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/config.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only config.ts reads process.env.' },
      ],
    },
  },
  restrictImports(
    ['src/**'],
    '^(\\.\\./)+(dev|tests|bench)/',
    'src/ may not import dev/, tests/ or bench/.',
  ),
  LAYERS.map(restrictLayerImports),
  SERVER_FEATURES.map(restrictFeatureImports),
  restrictImports(
    ['src/shared/**'],
    '^(?!\\./)',
    'The app bundles shared/, so it may import only itself.',
  ),
  {
    files: ['src/shared/**'],
    rules: { ...HERMES_RULES, 'no-restricted-globals': ['error', 'process', 'Buffer', 'require'] },
  },
);
