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

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map(
      (directory) => `<rootDir>/tests/${directory}/**/*.test.{ts,tsx}`,
    ),
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/server/(node_modules|dist)'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['unit', 'screens']),
    createProject('android', ['unit/device', 'screens']),
  ],
};
