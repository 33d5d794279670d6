const expo = require('eslint-config-expo/flat')
const prettier = require('eslint-config-prettier')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

const APP_FILES = [
  'index.js',
  'App.js',
  '{screens,components,state,services,utils,localization}/**/*.js',
]
const TEST_FILES = ['**/*.test.js', 'tests/**/*.js']

/** What each part of the app may not import. docs/architecture.md gives the reasons. */
const FORBIDDEN_IMPORTS = {
  'index.js': [],
  'App.js': ['services'],
  screens: ['App.js', 'services'],
  components: ['App.js', 'services', 'screens', 'state'],
  state: ['App.js', 'services', 'screens', 'components'],
  services: ['App.js', 'screens', 'state'],
  localization: ['App.js', 'services', 'screens', 'components', 'state'],
  utils: ['App.js', 'services', 'screens', 'components', 'state', 'localization'],
}
const TOOLING = ['dev', 'tests', 'e2e', 'scripts']

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'randomUUID' },
].map((api) => ({ ...api, message: 'Hermes, the engine on phones, does not have it.' }))

const HAND_IT_IN = 'App code is the same everywhere: let the entry hand in what differs.'

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage']),
  expo,
  prettier,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' } },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, forbidden]) => ({
            target,
            from: [...forbidden, ...TOOLING],
          })),
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: HAND_IT_IN }],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: "BinaryExpression > Literal[value='web']", message: HAND_IT_IN },
      ],
    },
  },
  {
    files: ['utils/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]*(react|expo)', message: 'utils/ is plain JavaScript.' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{scripts,e2e}/**/*.js', 'dev/basemap/build.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
])
