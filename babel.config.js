module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The Intl.PluralRules polyfill uses static blocks.
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must run last.
    'react-native-worklets/plugin',
  ],
};
