module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Jest runs CommonJS, which has no import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
