// Dates are asserted in UTC, wherever the tests run.
process.env.TZ = 'UTC';

const moduleNameMapper = { '\\.css$': '<rootDir>/tests/support/emptyModule.js', '^@/(.*)$': '<rootDir>/$1' };

const APP_ESM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@sentry',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
  'immer',
  '@reduxjs',
  'react-redux',
];
const SERVER_ESM = ['entities', 'encoding-sniffer', '@exodus', 'p-map', 'stemmer'];
const untransformedExcept = (packages) => [`/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`];

function phone(platform, testMatch) {
  const preset = `jest-expo/${platform}`;
  const [babel] = Object.values(require(`${preset}/jest-preset`).transform).filter(
    (entry) => entry[0] === 'babel-jest',
  );
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/tests'],
    testMatch,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: untransformedExcept(APP_ESM),
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupShared.ts', '<rootDir>/tests/support/setupPhone.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  // By default Jest leaves a core free, which on two cores means one file at a time.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1GB',
  projects: [
    phone('ios', ['<rootDir>/tests/{app,components,db,domain,lib}/**/*.test.{ts,tsx}']),
    phone('android', ['<rootDir>/tests/app/**/*.test.tsx']),
    {
      displayName: 'server',
      testEnvironment: 'node',
      roots: ['<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/{console,dev,faults,functions,rules,scripts}/**/*.test.ts'],
      // The fault tests run the app's store in Node.
      moduleNameMapper: { ...moduleNameMapper, '^expo-crypto$': '<rootDir>/tests/support/nodeCrypto.js' },
      transform: { '\\.(tsx?|m?js|sql)$': '<rootDir>/tests/support/esbuildTransform.js' },
      transformIgnorePatterns: untransformedExcept(SERVER_ESM),
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupShared.ts', '<rootDir>/dev/emulatorEnv.ts'],
    },
  ],
};
