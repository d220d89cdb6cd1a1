const { dependencies } = require('./package.json');

module.exports = {
  // With the runtime's version, Babel imports its newer helpers instead of copying them into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: dependencies['@babel/runtime'] }]],
  plugins: [
    // The FormatJS polyfills contain static class blocks.
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be the last entry.
    'react-native-worklets/plugin',
  ],
};
