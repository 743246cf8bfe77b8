const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** Each layer, and the paths outside itself that it may import. */
const ALLOWED_IMPORTS = {
  'index.ts': ['src'],
  app: ['src/features'],
  src: ['assets'],
  'src/components': ['src/theme', 'src/i18n', 'src/domain'],
  'src/theme': ['src/domain', 'assets'],
  'src/i18n': ['src/domain'],
  'src/store': ['src/api', 'src/services', 'src/domain'],
  'src/services': ['src/i18n', 'src/domain'],
  'src/api': ['src/domain'],
  'src/domain': [],
  server: ['src/domain', 'src/api/wire', 'package.json'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
  target: layer,
  from: '.',
  except: [layer, 'node_modules', ...allowedPaths],
  message: `${layer} may import only: ${['packages', ...allowedPaths].join(', ')}.`,
}));

const featureNames = readdirSync(`${__dirname}/src/features`);
const featureZones = featureNames.map((featureName) => ({
  target: `src/features/${featureName}`,
  from: 'src/features',
  except: [featureName, ...featureNames.map((otherName) => `${otherName}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks namespace members, and this rule misses re-exported enums.
      'import/namespace': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|es-hangul$|d3-array$)',
              message: 'src/domain is pure: it imports only its own files, es-hangul and d3-array.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
      ],
    },
  },
  { files: ['src/i18n/messages/**'], rules: { 'max-lines': 'off' } },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'max-lines': ['error', { max: 400, skipBlankLines: true, skipComments: true }],
    },
  },
]);
