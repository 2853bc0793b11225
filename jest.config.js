const TRANSFORMER = '<rootDir>/test/support/jest/transformer.js';
const SOURCE = '\\.[cm]?[jt]sx?$';

/** Packages that ship only ES modules, which Jest has to compile. */
const ES_MODULES = [
  '@fastify/cookie',
  'cookie',
  'content-disposition',
  'request-filtering-agent',
  'd3-.*',
  'internmap',
];
const REACT_NATIVE = [
  '@?react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@legendapp',
  '@reduxjs',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];
const allPackagesBut = (names) => `/node_modules/(?!.*node_modules/)(?!(${names.join('|')})/)`;

const project = (name, config) => ({
  displayName: name,
  id: `tuckbird-${name}`,
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist|bench/node_modules)/'],
  ...config,
});

const onNode = (name, config) =>
  project(name, {
    testEnvironment: 'node',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    // Only types and modules are compiled, so that simulations run at Node's own speed.
    transform: {
      [SOURCE]: [
        TRANSFORMER,
        {
          configFile: false,
          presets: [['@babel/preset-typescript', { allowDeclareFields: true }]],
          plugins: [
            ['inline-import', { extensions: ['.sql'] }],
            '@babel/plugin-transform-export-namespace-from',
            '@babel/plugin-transform-dynamic-import',
            '@babel/plugin-transform-modules-commonjs',
          ],
        },
      ],
    },
    transformIgnorePatterns: [allPackagesBut(ES_MODULES)],
    ...config,
  });

function onPhone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babel, ...assets } = preset.transform;
  return project(platform, {
    haste: preset.haste,
    resolver: preset.resolver,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'cjs', 'mjs', 'node'],
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/native/environment.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/jest/hermes.ts',
      '<rootDir>/test/support/native/setup.ts',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/native/stylesheet.js',
      // The compiled copy has lost the worklet directives that Reanimated looks for.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
    },
    transform: {
      [SOURCE]: [TRANSFORMER, { ...babel[1], plugins: ['@babel/plugin-transform-dynamic-import'] }],
      ...assets,
    },
    transformIgnorePatterns: [
      allPackagesBut([...ES_MODULES, ...REACT_NATIVE]),
      ...preset.transformIgnorePatterns.slice(1),
    ],
  });
}

module.exports = {
  testTimeout: 60_000,
  // A worker grows with each file, and a large one takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '400MB',
  projects: [
    onNode('node', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(reference|bundles)/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/hermes.ts'],
    }),
    onPhone('ios'),
    onPhone('android'),
    onNode('bundles', { testMatch: ['<rootDir>/test/bundles/*.test.ts'] }),
    onNode('reference', { testMatch: ['<rootDir>/test/reference/**/*.test.ts'] }),
  ],
};
