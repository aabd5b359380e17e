module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  // Jest runs CommonJS, which has no native import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
