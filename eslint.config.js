import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const workspaces = (...names) => ({
  regex: `^(@hitherly/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run one way: core ← mobile, server ← dev ← test, bench.',
});

const layers = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message: 'Inside the core, imports run one way: protocol ← links ← delivery ← features.',
});

const platformFree = [
  workspaces('mobile', 'server', 'dev', 'test', 'bench'),
  { regex: '^(node:|react|@react|expo|@expo|zustand$)', message: 'The core gets these through its Platform.' },
];

const noAdapters = {
  regex: '^(@/|(\\.\\.?/)+)(lib|modules)/',
  message: 'Screens get the device through the Shell that the entry point hands in.',
};

const forbid = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.ts'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '**/test-results', 'mobile/android']),
  expo,
  {
    // tsc resolves every import of the source, and the test runners do the same for tests.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  forbid(['core/**'], ...platformFree),
  forbid(['core/protocol/**'], ...platformFree, layers('links', 'delivery', 'features')),
  forbid(['core/links/**'], ...platformFree, layers('delivery', 'features')),
  forbid(['core/delivery/**'], ...platformFree, layers('features')),
  forbid(['mobile/**'], workspaces('server', 'dev', 'test', 'bench')),
  forbid(
    ['mobile/{screens,components,hooks,navigation}/**', 'mobile/App.tsx'],
    workspaces('server', 'dev', 'test', 'bench'),
    noAdapters,
  ),
  forbid(['server/**'], workspaces('mobile', 'dev', 'test', 'bench')),
  forbid(['dev/**'], workspaces('test', 'bench')),
);
