import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescriptEslint from 'typescript-eslint';

import { HERMES_RULES } from './eslint-hermes-rules.mjs';

/** A layer imports only itself and the layers after it. The files directly in src/ come first. */
const LAYERS = ['routes', 'middleware', 'jobs', 'features', 'database', 'lib', 'shared'];

function restrictImports(files, regex, message) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

function restrictLayerImports(layer, index) {
  const higherModules = [
    'config',
    'create-app',
    'start-server',
    'backups',
    'dev',
    'tests',
    'bench',
    ...LAYERS.slice(0, index),
  ];
  return restrictImports(
    [`src/${layer}/**`],
    `^(\\.\\./)+(${higherModules.join('|')})(/|$)`,
    `${layer}/ may import only ${LAYERS.slice(index).join(', ')}.`,
  );
}

export default defineConfig(
  globalIgnores(['dist', '.dev-data']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['{src,dev,bench,scripts}/**/*.ts'],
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
