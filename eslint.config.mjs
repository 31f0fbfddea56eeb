import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/test/**', 'e2e/**'];

const UNSHIPPED_CODE = {
  regex: '^\\.{1,2}/(.*/)?(dev|e2e|bench|test)/|\\.test$',
  message: 'Shipped code must not import from dev/, e2e/, bench/ or a test.',
};

function forbidLayers(...directories) {
  return {
    regex: `^\\.{1,2}/(.*/)?(${directories.join('|')})/`,
    message:
      'Imports run one way: screens → components, hooks → store, services → core.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [UNSHIPPED_CODE, ...patterns]},
      ],
    },
  };
}

const OUTSIDE_APP = ['server', 'device/native'];

export default defineConfig(
  globalIgnores(['android', 'ios', '**/dist', '**/build', '**/test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev/web}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'no-console': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: {...globals.node, __DEV__: 'readonly'}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: TEST_FILES, languageOptions: {globals: globals.jest}},
  restrictImports(['server/src/**/*.ts']),
  restrictImports(['core/src/**/*.ts'], {
    regex: '^(node:|react|@react)',
    message: 'core/ is pure: no I/O, React or Node imports.',
  }),
  restrictImports(
    ['App.tsx', 'src/**/*.{ts,tsx}'],
    forbidLayers(...OUTSIDE_APP),
  ),
  restrictImports(
    ['src/screens/*/*.{ts,tsx}'],
    forbidLayers(...OUTSIDE_APP, 'screens'),
    {regex: '^\\.\\./[^.]', message: 'Screens must not import each other.'},
  ),
  restrictImports(
    ['src/{components,hooks}/**/*.{ts,tsx}'],
    forbidLayers(...OUTSIDE_APP, 'screens'),
  ),
  restrictImports(
    ['src/{store,services}/**/*.{ts,tsx}'],
    forbidLayers(...OUTSIDE_APP, 'screens', 'components', 'hooks'),
  ),
);
