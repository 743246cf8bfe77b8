const ROOT_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

/** Packages that ship only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  '@shopify/flash-list',
  '@tamagui',
  'd3-array',
  'd3-hierarchy',
  'internmap',
  'is-network-error',
  'p-queue',
  'p-retry',
  'p-timeout',
].join('|');

/** `.test.tsx` files render components or load device modules, once for each phone platform. */
function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
    moduleNameMapper: { ...ROOT_ALIAS, '^axios$': require.resolve('axios') },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

/** `.test.ts` files run in plain Node: domain, store, server and tooling. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/{src,server,dev,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  moduleNameMapper: ROOT_ALIAS,
  transform: { '\\.m?[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
  // A global lookup in Jest's sandbox is slow, and the indicators call Math in every loop.
  sandboxInjectedGlobals: ['Math'],
};

/** Chromium against the preview that `npm run test:browser` starts. */
const browserProject = {
  ...nodeProject,
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/*.test.ts'],
  testPathIgnorePatterns: [],
};

module.exports = {
  // The first screen test transforms the whole app, and each one leaves memory in its worker.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  maxWorkers: 2,
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android'), browserProject],
};
