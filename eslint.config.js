import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import { UCODE_GLOBALS } from './agent/testing/ucode/language.js'
import { importsPointDown } from './scripts/eslint/imports-point-down.js'

// The folders of server/, lowest first. Each imports only from those before it.
const LAYERS = [
  'platform',
  'contracts',
  'accounts',
  'inventory',
  'history',
  'network',
  'controllers',
  'drivers',
  'management',
  'link',
  'operations'
]

const forbidImports = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        { group, message: 'See "Imports" in docs/maintainers/architecture.md.' }
      ]
    }
  ]
})

export default [
  { ignores: ['app/dist', 'app/ios', 'app/android', 'test-results', '.cache'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error'
    }
  },
  {
    // The agent keeps to the part of ucode that is also JavaScript.
    files: ['agent/ucode/*.uc'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: Object.fromEntries(
        UCODE_GLOBALS.map((name) => [name, 'readonly'])
      )
    },
    rules: {
      eqeqeq: 'off',
      // ucode refuses a constant in "for (… in …)".
      'prefer-const': 'off',
      'no-use-before-define': 'error'
    }
  },
  {
    files: ['app/**', 'e2e/**', 'bench/browser/**'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, ...globals.jest, __DEV__: 'readonly' }
    }
  },
  {
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error'
    }
  },
  {
    // A phone has no page. `.web.js` files are for the browser alone.
    files: ['app/src/**'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'location',
        'history',
        'navigator',
        'localStorage',
        'sessionStorage',
        'crypto'
      ]
    }
  },
  {
    files: ['server/**'],
    ignores: ['**/*.test.js', '**/testing/**'],
    plugins: {
      sitewave: { rules: { 'imports-point-down': importsPointDown } }
    },
    rules: {
      ...forbidImports('**/simulator/**', '**/testing/**'),
      'sitewave/imports-point-down': ['error', LAYERS]
    }
  },
  {
    // A driver only translates. What it needs of stored data is handed to it.
    files: ['server/drivers/**'],
    ignores: ['**/*.test.js', '**/testing/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'Identifier[name=/^(db|trx)$/]',
          ':matches(ImportDeclaration, ImportExpression) > Literal[value=/^knex|\\W(db|accounts|inventory|history|network)\\u002F/]'
        ].map((selector) => ({
          selector,
          message: 'A driver runs no SQL. See docs/maintainers/drivers.md.'
        }))
      ]
    }
  },
  {
    files: ['rules/**', 'simulator/**'],
    ignores: ['**/*.test.js', '**/testing/**'],
    rules: forbidImports('\\#server/**', '**/server/**')
  }
]
