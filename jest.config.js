/** Published only as ES modules, so Jest has to compile them. */
const ES_MODULES = 'p-limit|yocto-queue';

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...others] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/like-hermes.js', '<rootDir>/test/phone/setup.js'],
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES}|`), ...others],
  };
}

const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/{core,components,storage,release}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/like-hermes.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
};

module.exports = { testTimeout: 120_000, projects: [node, phone('ios'), phone('android')] };
