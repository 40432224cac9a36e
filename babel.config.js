module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Under Jest, the project's modules load on first use, as Metro's inlineRequires makes them in the app.
      exclude: (filePath) => filePath?.includes('node_modules'),
      env: { test: { presets: [['babel-preset-expo', { lazyImports: true }]] } },
    },
  ],
};
