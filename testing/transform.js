const { createTransformer } = require('babel-jest');

/** Strips types and rewrites imports, and nothing else, so pure code runs at Node's own speed. */
module.exports = createTransformer({
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-modules-commonjs',
  ],
});
