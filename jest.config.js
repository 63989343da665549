const aliases = {
  '^@(core|data|features|lib|state|ui)/(.*)$': '<rootDir>/src/$1/$2',
  '^@testing/(.*)$': '<rootDir>/testing/$1',
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'pure',
      testMatch: ['<rootDir>/{src/core,tools,map-page,testing}/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/.cache'],
      moduleNameMapper: aliases,
      // Most of the geometry libraries ship only as ES modules.
      transform: { '\\.[mc]?[jt]s$': '<rootDir>/testing/transform.js' },
      transformIgnorePatterns: ['node_modules/(?!.*\\.m?js$)', 'node_modules/(esbuild|@babel)/'],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/src/{data,features,lib,state,ui}/**/*.test.{ts,tsx}',
        '<rootDir>/*.test.ts',
      ],
      modulePathIgnorePatterns: ['<rootDir>/.cache'],
      transform: {
        '\\.walkarea$': '<rootDir>/testing/assetPath.js',
        '\\.mjs$': '<rootDir>/testing/transform.js',
      },
      // The core's floor is met by its own tests, and two transforms' counts would not add up.
      coveragePathIgnorePatterns: ['/src/'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      moduleNameMapper: {
        ...aliases,
        '^\\./ExpoSQLite$': '<rootDir>/testing/sqlite.ts',
        SQLiteDevToolsClient$: '<rootDir>/testing/sqliteDevTools.ts',
        '^@dr.pogodin/react-native-fs$': '<rootDir>/testing/nativeFs.ts',
      },
      transformIgnorePatterns: [
        'node_modules/(?!(.*react-native|.*expo|@react-navigation|standard-navigation|@bugsnag|nanoid|p-limit|yocto-queue|flatbush|flatqueue|d3-random))',
      ],
    },
  ],
  collectCoverageFrom: ['src/core/**/*.ts'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { branches: 80, functions: 90, lines: 90, statements: 90 } },
};
