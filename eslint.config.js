import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', '**/test/**', '**/__tests__/**'];

const MOBILE = { regex: '(^|/)mobile/', message: 'The server never imports the app.' };
const SERVER = { regex: '(^|/)server/', message: 'The app never imports the server.' };
const upward = (regex) => ({ regex, message: 'Imports run one way: see docs/architecture.md.' });

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['data/', 'mobile/{dist*,.expo,android,ios}/']),
  {
    files: ['**/*.js'],
    ignores: ['mobile/**'],
    extends: [js.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    ignores: ['core/**', 'mobile/**', 'server/pages/*/client/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    // Browser tests hold functions that run in the page.
    files: ['server/pages/*/client/**', 'e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.serviceworker } },
  },
  {
    files: ['mobile/**/*.{js,jsx}'],
    extends: [expo],
    rules: {
      // Metro resolves the aliases and platform twins, and the three exports prove them.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['mobile/*.js', ...TESTS.map((pattern) => `mobile/${pattern}`)],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Rules take `now`.',
        },
      ],
    },
  },
  forbidImports(['core/**'], MOBILE, SERVER, upward('^(node:|react)')),
  forbidImports(['server/**'], MOBILE),
  forbidImports(['server/features/**/*routes.js'], MOBILE, upward('store\\.js$')),
  forbidImports(['server/features/**/*service.js'], MOBILE, upward('routes\\.js$')),
  forbidImports(['server/features/**/*store.js'], MOBILE, upward('(routes|service)\\.js$')),
  forbidImports(['server/{adapters,db,geo}/**'], MOBILE, upward('/features/')),
  forbidImports(['mobile/**'], SERVER),
  forbidImports(['mobile/src/{app,components}/**'], SERVER, upward('^(axios|@/services/api)$')),
  forbidImports(['mobile/src/hooks/**'], SERVER, upward('^@/(app|components)/')),
  forbidImports(
    ['mobile/src/{services,stores,utils}/**'],
    SERVER,
    upward('^@/(app|components|hooks)/'),
  ),
);
