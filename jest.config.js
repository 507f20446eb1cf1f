// A zone behind UTC exposes code that confuses the local date with the UTC date.
process.env.TZ = 'America/Chicago';

const ES_MODULE_PACKAGES = '@shopify/flash-list|immer|@reduxjs/toolkit|react-redux|nanoid';
const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

const sharedOptions = {
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.ts'],
};

function definePhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/support/mockNativeViews.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    // Metro resolves these to their source. The CommonJS build has no worklets and logs warnings.
    moduleNameMapper: {
      '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
      '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
    },
  };
}

module.exports = {
  // The first screen test on an empty cache also transforms React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
    },
    definePhoneProject('ios'),
    definePhoneProject('android'),
  ],
};
