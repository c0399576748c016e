module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest cannot run import(), with which hooks and actions load their larger libraries.
    overrides: [
      {
        test: (file) => /[\\/](hooks|actions)[\\/]/.test(file ?? ''),
        env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
      },
    ],
  };
};
