const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
    ],
  };
}

// A zone other than Europe/Berlin exposes times formatted in the device's zone.
process.env.TZ = 'UTC';

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, a file's first render transforms React Native's lazy modules.
  testTimeout: 120_000,
};
