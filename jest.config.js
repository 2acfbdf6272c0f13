/** Packages that ship ES modules only, which Jest must transform. */
const ES_MODULE_PACKAGES = ['supercluster', 'kdbush', 'geolib', 'react-native-sortables'];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [allowlistPattern, ...otherPatterns] = require(`${preset}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      '^@/(assets|tests)/(.*)$': '<rootDir>/$1/$2',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [
      allowlistPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

// The phone's zone in every test. Beaches in other zones exercise the local time rules.
process.env.TZ = 'America/New_York';

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000 };
