// The app must use India's date whatever the phone's zone.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@rneui',
  '@sentry/react-native',
  '@shopify/flash-list',
];

function createProject(platform, testMatch) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  // Tests without JSX have no platform-specific code, so they run once.
  projects: [
    createProject('android', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    createProject('ios', ['<rootDir>/src/**/*.test.tsx']),
  ],
};
