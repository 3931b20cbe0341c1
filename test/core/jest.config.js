// The engine's tests alone, for Stryker, which does not follow Jest projects.
module.exports = { rootDir: '../..', testMatch: ['<rootDir>/test/core/*.test.js'] };
