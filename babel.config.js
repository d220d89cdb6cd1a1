module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The FormatJS polyfills contain static class blocks.
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be the last entry.
    'react-native-worklets/plugin',
  ],
};
