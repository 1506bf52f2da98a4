// A directory of src/ may import only the directories that follow it here.
const LAYERS = ['navigation', 'screens', 'hooks', 'redux', 'services', 'device', 'domain'];

const NATIVE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-community/*',
  '@sentry/*',
  'react-native-biometrics',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-permissions',
];

const UNIT_TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

function createZone(layer, forbiddenLayers) {
  return {
    target: `./src/${layer}`,
    from: forbiddenLayers.map(name => `./src/${name}`),
    // The API's types are the data model of every layer.
    except: ['./api/generated/types.gen.ts'],
    message: `src/${layer} must not import ${forbiddenLayers.join(', ')}.`,
  };
}

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => createZone(layer, LAYERS.slice(0, index + 1))),
  createZone('components', ['navigation', 'screens', 'redux']),
  createZone('themes', ['navigation', 'screens', 'components', 'hooks', 'redux', 'services']),
  createZone('domain', ['components', 'themes', 'i18n']),
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './e2e'],
    message: 'The release must build without dev/ and e2e/.',
  },
  {
    target: ['./src/!(device)/**', './src/device/*', './App.tsx'],
    from: './src/device/native',
    message: 'Only index.js imports the native adapters. Call useDevice().',
  },
];

function restrictPackages(group, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/server', '/src/services/api/generated'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'max-lines': ['error', 250],
    'no-warning-comments': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: [...UNIT_TEST_FILES, 'dev/testing/**', 'e2e/**'],
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: UNIT_TEST_FILES,
      rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/device/native/**'],
      rules: restrictPackages(NATIVE_ONLY_PACKAGES, 'Import it in src/device/native only.'),
    },
    {
      files: ['src/domain/**'],
      rules: restrictPackages(
        [...NATIVE_ONLY_PACKAGES, 'react', 'react-*', '@react-*/*', '@reduxjs/*', 'axios'],
        'src/domain imports no React and does no I/O.',
      ),
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: [...UNIT_TEST_FILES, 'src/themes/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|white$|black$)/i]',
            message: 'Colour literals belong in src/themes.',
          },
        ],
      },
    },
  ],
};
