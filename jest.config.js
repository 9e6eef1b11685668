require('./scripts/buildSandbox.cjs').buildSandbox();

const SOURCE = '\\.[jt]sx?$';

const project = (platform) => {
  const { watchPlugins: _forTheRootOnly, passWithNoTests: _never, maxWorkers: _setBelow, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [transformer, options] = preset.transform[SOURCE];
  // Metro handles `import()` itself; Jest needs it turned into `require`.
  const babel = [transformer, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    ...preset,
    // No test uses snapshots, and Jest crashes when it compiles the resolvers of two projects at once.
    snapshotResolver: undefined,
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/src/core/'],
    setupFilesAfterEnv: ['<rootDir>/src/device/testing/setup.ts'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs', 'node'],
    transform: {
      ...preset.transform,
      [SOURCE]: babel,
      '\\.mjs$': babel,
      '\\.po$': '<rootDir>/src/device/testing/poTransformer.js',
    },
    // Most packages that the app uses ship only ES modules, so name those that need no transforming.
    transformIgnorePatterns: [
      '/node_modules/(@babel|@jest|@react-native/babel-preset|@testing-library|better-sqlite3|node-forge|jest-(?!expo)|react/|react-reconciler|test-renderer)',
    ],
  };
};

module.exports = {
  projects: ['android', 'ios'].map(project),
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
};
