const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories under src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'store', 'components', 'i18n', 'theme', 'domain'],
  screens: ['hooks', 'store', 'components', 'i18n', 'theme', 'domain'],
  hooks: ['store', 'services', 'i18n', 'theme', 'domain'],
  store: ['services', 'storage', 'i18n', 'domain'],
  services: ['storage', 'i18n', 'domain'],
  storage: ['domain'],
  components: ['i18n', 'theme', 'domain'],
  i18n: ['domain'],
  theme: [],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

const productionZone = {
  target: ['./src', './App.tsx', './index.ts'],
  from: ['./dev', './test', './e2e', './bench'],
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];
const MISSING_HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        ...['@expo/vector-icons', '@expo-google-fonts/nunito', 'date-fns'].map((name) => ({
          name,
          message: 'Import by file: the package index adds every export to the bundle.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: [{ regex: '^@?(react|expo)' }] },
      ],
    },
  },
]);
