import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const PARTS = ['core', 'client', 'server', 'hub', 'cli', 'app'];

/** Holds a folder to its row of the import table in docs/architecture.md. */
function importsOnly(part, allowed, alsoForbidden = []) {
  const others = PARTS.filter((other) => other !== part && !allowed.includes(other));
  const patterns = [{ regex: `^(\\.\\./)+(${others.join('|')})/` }, ...alsoForbidden];
  return {
    files: [`${part}/**`],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'data/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  { ignores: ['core/**', 'client/**', 'app/**'], languageOptions: { globals: globals.node } },
  { files: ['core/**', 'client/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  {
    files: ['app/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, ...globals.node, __DEV__: 'readonly' },
    },
    settings: { react: { version: '19.1' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['**/__tests__/**'], languageOptions: { globals: globals.node } },
  { files: ['app/**/__tests__/**', 'app/jest.*'], languageOptions: { globals: globals.jest } },
  // These hand functions to a browser page.
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  importsOnly('core', [], [{ regex: '^node:' }]),
  importsOnly('client', ['core'], [{ regex: '^node:' }]),
  importsOnly('server', ['core']),
  importsOnly('hub', ['core']),
  importsOnly('app', ['core', 'client']),
];
