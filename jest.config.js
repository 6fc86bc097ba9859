// A zone with daylight saving time, so that date rules meet a clock change on every machine.
process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/react-native-skia',
  '@wuba',
  'echarts',
  'expo',
  'zrender',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'test', 'tools'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/test/e2e/'],
  testEnvironment: './test/support/environment.js',
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./test/support/setup.js'],
  transform: {'\\.(onnx|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};
