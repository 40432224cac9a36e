const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

/** Source layers from the lowest to the highest. A layer imports only itself and the layers before it. */
const LAYERS = [
  ['constants', 'types', 'locales'],
  ['utils'],
  ['services'],
  ['store'],
  ['hooks'],
  ['components/ui'],
  ['components/layout', 'components/navigation'],
  ['components/shared'],
  ['components/features'],
  ['app', 'index.ts'],
  ['dev'],
  ['test'],
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(index + 1).flat(),
}));

const featureZones = readdirSync('components/features').map((feature) => ({
  target: `components/features/${feature}`,
  from: 'components/features',
  except: [feature],
}));

const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-audio',
  'expo-calendar',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-local-authentication',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-share-intent',
  'expo-sharing',
  'expo-sqlite',
  'expo-widgets',
  'react-native-android-widget',
  'react-native-maps',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', 'dev/{android,ios,dist}', '**/.expo', 'server', 'types/api'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc checks these faster and more exactly.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,components,constants,hooks,store,types,utils}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_MODULES, message: 'Import device modules only in services/.' }] },
      ],
    },
  },
]);
