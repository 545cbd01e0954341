module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
