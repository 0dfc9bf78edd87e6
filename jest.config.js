// Packages that ship untranspiled ES modules or JSX.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'supercluster',
  'kdbush',
];

// The tests of code that branches on Platform.OS. Every other test runs under the iOS preset only.
const ANDROID_TEST_PATTERNS = [
  'unit/device/*',
  'screens/{map,navigation,notification-delivery,platform-behavior}',
];

function createProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/tests/${pattern}.test.{ts,tsx}`),
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/server/(node_modules|dist)'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Jest kills a worker that takes over 500 ms to exit, and Node needs longer to free a 1 GB heap.
  workerIdleMemoryLimit: '300MB',
  projects: [
    createProject('ios', ['unit/**/*', 'screens/*']),
    createProject('android', ANDROID_TEST_PATTERNS),
  ],
};
