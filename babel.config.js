const RUN_AT_ONCE = ['expo', 'expo-asset', 'expo-task-manager'];

// A browser must compile what it runs, so there a module runs when it is first used.
const web = {
  disableImportExportTransform: false,
  lazyImports: (name) => !RUN_AT_ONCE.includes(name),
};

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', web }], 'nativewind/babel'],
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
