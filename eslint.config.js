// Lint rules, and the borders between the packages.
import js from '@eslint/js'
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import { builtinModules } from 'node:module'

const SCAFFOLDING = {
  regex: '(^@pleat/dev)|(^|/)(dev|test|bench)/',
  message: 'The product imports nothing from dev/, test/ or bench/.',
}
const NODE = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'This code also runs on a phone, which has no Node.',
}
const PLATFORM = {
  regex: '^(react|expo|@expo/|@react|@pleat/)',
  message: 'Core imports no platform. It is handed its drivers.',
}
const PHONE_ONLY = {
  regex:
    '^(\\.\\./)+(native|modules)/|^expo$|^expo-(?!image$|font$|status-bar$)' +
    '|^react-native-(video|track-player|webview)|^@pleat/(desktop|smb)',
  message: 'The shared screens run on phone and desktop. The entry hands this in.',
}
const border = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] })

// What Hermes, with Expo's additions, has beyond the language itself.
const HERMES = Object.fromEntries(
  [
    'AbortController',
    'TextDecoder',
    'TextEncoder',
    'URL',
    'URLSearchParams',
    'clearInterval',
    'clearTimeout',
    'fetch',
    'queueMicrotask',
    'setInterval',
    'setTimeout',
  ].map((name) => [name, 'readonly']),
)
const NOT_IN_HERMES = ['toSorted', 'groupBy', 'withResolvers', 'fromAsync', 'throwIfAborted']

const REACT_CODE = ['packages/app/**/*.{js,jsx}', 'packages/desktop/window/**', 'dev/index.js']
const SHARED_CODE = ['packages/core/src/**', 'packages/app/src/**']
const without = (names) => Object.fromEntries(Object.keys(names).map((name) => [name, 'off']))

export default defineConfig([
  globalIgnores([
    '**/{dist,target,.expo,.data,public,test-results}/',
    'packages/app/{android,ios}/',
  ]),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: REACT_CODE,
    extends: [expo],
    // The bundler already fails on a missing module, and these rules parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['packages/**'], ignores: ['packages/*/test/**'], rules: border(SCAFFOLDING) },
  {
    files: SHARED_CODE,
    languageOptions: {
      globals: { ...without(globals.node), ...without(globals.browser), ...HERMES },
    },
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES.map((property) => ({ property }))],
    },
  },
  { files: ['packages/core/src/**'], rules: border(SCAFFOLDING, NODE, PLATFORM) },
  { files: ['packages/app/src/**'], rules: border(SCAFFOLDING, NODE, PHONE_ONLY) },
  { files: ['packages/app/native/**'], rules: border(SCAFFOLDING, NODE) },
  {
    files: ['packages/app/test/**'],
    ignores: ['packages/app/test/node/**'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['test/e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
])
