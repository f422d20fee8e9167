const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import the layers after it, and the leaves. */
const LAYERS = ['app', 'components', 'hooks', 'redux', 'storage', 'domain'];
const LEAVES = ['constants', 'locales', 'services'];
const APP_FILES = ['index.ts', `{${[...LAYERS, ...LEAVES].join(',')}}/**/*.{ts,tsx}`];

const FRAMEWORK_PATTERN = {
  regex: '^(react|expo|@expo|@react|@reduxjs|nativewind)',
  message: 'domain/ and storage/ must run under plain Node.',
};

function buildImportRule(directory, forbiddenDirectories, extraPatterns = []) {
  const patterns = [
    { regex: '^\\.\\./', message: 'Use the @/ alias, so that the import direction is checked.' },
    {
      regex: `^@/(${[...forbiddenDirectories, 'dev', 'test', 'bench'].join('|')})(/|$)`,
      message: `Imports run one way: ${LAYERS.join(' > ')}.`,
    },
    ...extraPatterns,
  ];
  return {
    files: [`${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const layerRules = LAYERS.map((layer, index) =>
  buildImportRule(
    layer,
    [...LAYERS.slice(0, index), 'services/device'],
    ['storage', 'domain'].includes(layer) ? [FRAMEWORK_PATTERN] : [],
  ),
);

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network call.';

module.exports = defineConfig([
  { ignores: ['**/.expo/', 'dist/', 'output/', '**/nativewind-env.d.ts', '**/expo-env.d.ts'] },
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'Await fc.assert: the failure of an asynchronous property is otherwise lost.',
        },
      ],
    },
  },
  ...layerRules,
  ...LEAVES.map((leaf) => buildImportRule(leaf, LAYERS)),
  {
    files: APP_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        { property: 'downloadFileAsync', message: NETWORK_MESSAGE },
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        { property: 'randomUUID', message: 'Hermes has no crypto.randomUUID; use nanoid.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='TextDecoder'][arguments.0.value!='utf-8']",
          message: "Pass 'utf-8': TextDecoder on Hermes has no Shift_JIS.",
        },
      ],
    },
  },
]);
