const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'nativewind',
  'reanimated-color-picker',
  '@shopify/flash-list',
  '@notifee',
  '@bugsnag/expo',
];

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      ...preset.transform,
      // The config is named so that it also applies to core/, outside this folder.
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.js'),
          caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      'catalogue-files$': '<rootDir>/test/stand-ins/catalogue-files.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@core/(.*)$': '<rootDir>/../core/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // Node's builds, so that requests and sockets really reach the test server.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
      ...preset.moduleNameMapper,
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/device.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  testTimeout: 120_000,
  // Tests mostly wait, so two cores get two workers rather than the default one.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
