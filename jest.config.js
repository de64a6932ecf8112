const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'react-freeze',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  'd3-[^/]*',
  'internmap',
  '@exodus/bytes',
  'encoding-sniffer',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
};

// *.test.ts: code without React Native imports, run once.
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
};

// *.test.tsx: screens and device adapters. Android repeats only what can differ from iOS.
const TEST_PATTERNS = {
  ios: ['**/*.test.tsx'],
  android: ['acceptance/*.test.tsx', '**/*.platform.test.tsx'],
};

const createPlatformProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: '<rootDir>/test/resolver.js',
  testMatch: TEST_PATTERNS[platform].map(
    pattern => `<rootDir>/test/${pattern}`,
  ),
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

// Workers inherit the time zone, so formatted times are equal on every machine.
process.env.TZ = 'UTC';

module.exports = {
  projects: [logicProject, ...['ios', 'android'].map(createPlatformProject)],
  testTimeout: 120_000,
  // Each screen test file loads the whole app, and Jest does not release it.
  workerIdleMemoryLimit: '1GB',
};
