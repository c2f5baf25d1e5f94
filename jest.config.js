const preset = require('@react-native/jest-preset');

const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'America/Santiago',
];

const sharedConfig = {
  transform: { ...preset.transform, '^.+\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!react-native|@react-native|@react-navigation|lucide-react-native|uuid)',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

const createPlatformProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.jsx'],
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
});

const createTimeZoneProject = timeZone => ({
  ...sharedConfig,
  displayName: timeZone,
  testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
  testMatch: [
    '<rootDir>/src/domain/*.test.ts',
    '<rootDir>/src/services/systemClock.test.ts',
    '<rootDir>/src/native/pickers/pickerDates.test.ts',
  ],
});

module.exports = {
  // On a cold cache, Babel transforms count against the first test of each file.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/domain/', '/src/native/', 'systemClock'],
    },
    ...['ios', 'android'].map(createPlatformProject),
    ...TIME_ZONES.map(createTimeZoneProject),
  ],
};
