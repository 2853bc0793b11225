const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const COMPILERS = ['@babel/core', 'babel-preset-expo', 'nativewind', 'react-native-worklets'];
const toolchain = [
  readFileSync(require.resolve('../../../babel.config.js'), 'utf8'),
  ...COMPILERS.map((name) => require(`${name}/package.json`).version),
];

/**
 * babel-jest with a narrower cache key. Its own covers Jest's whole configuration and the
 * checkout's path, so that any change to either compiles all of React Native again.
 */
exports.createTransformer = (options) => ({
  ...createTransformer(options),
  getCacheKey(source, file, { config, instrument }) {
    const inputs = [toolchain, options, instrument, path.relative(config.rootDir, file)];
    return createHash('sha1').update(JSON.stringify(inputs)).update(source).digest('hex');
  },
});
