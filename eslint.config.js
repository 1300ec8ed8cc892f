import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist', '.data', 'test-results', 'apps/mobile/ios', 'apps/mobile/android']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      globals: globals.node,
      parserOptions: { project: ['./tsconfig.json', './apps/mobile/tsconfig.json'] },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Code that runs on a phone has no browser and no Node.
    files: ['packages/*/src/**/*.ts', 'apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'apps/mobile/src/platform/web/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'indexedDB',
        'structuredClone',
        'process',
        'Buffer',
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', '**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
