import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Directories from top to bottom. An import may point only to the same or a later entry. */
const LAYERS_BY_SOURCE_DIRECTORY = {
  'apps/mobile/src': [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks', 'providers'],
    ['store'],
    ['sync'],
    ['storage'],
    ['platform'],
    ['theme', 'i18n', 'config', 'types'],
  ],
  'apps/server/src': [['api'], ['services'], ['models'], ['migrations'], ['errors']],
  'packages/shared/src': [['api', 'sync'], ['documents'], ['rules'], ['schemas', 'formats']],
};

const layerZones = Object.entries(LAYERS_BY_SOURCE_DIRECTORY).flatMap(
  ([sourceDirectory, layers]) => {
    const resolveDirectories = (names) => names.map((name) => `${sourceDirectory}/${name}`);
    return layers.slice(1).map((layer, index) => ({
      target: resolveDirectories(layer),
      from: resolveDirectories(layers.slice(0, index + 1).flat()),
    }));
  },
);

const workspaceZones = [
  { target: ['apps', 'packages'], from: ['dev', 'e2e', 'bench'] },
  { target: 'packages', from: 'apps' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', '**/expo-env.d.ts']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/internal-regex': '^@suindara/',
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'dev/app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/{navigation,screens,components,hooks}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-i18next', message: 'Use hooks/useTranslation.' },
        {
          name: 'react-hook-form',
          importNames: ['useFormContext'],
          message: 'Use useAppFormContext.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{sync,storage}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react-*'] }] },
  },
);
