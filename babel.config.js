module.exports = function configureBabel(api) {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, so import() has to become require().
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
