module.exports = (api) => {
  // A browser needs only nativewind's style sheet: see theme/styling.web.js.
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: isWeb
      ? ['babel-preset-expo']
      : [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest cannot run import(), with which hooks and actions load their larger libraries.
    overrides: [
      {
        test: (file) => /[\\/](hooks|actions)[\\/]/.test(file ?? ''),
        env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
      },
    ],
  };
};
