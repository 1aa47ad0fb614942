const { expo: rootConfig } = require('../app.json');

/** Expo resolves asset and plugin paths from dev/, and app.json states them from its parent. */
function rebasePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(rootConfig), rebasePath),
  platforms: [...rootConfig.platforms, 'web'],
  // Unlike the other paths, a relative favicon path resolves from the working directory.
  web: { favicon: require.resolve('../assets/splash-icon.png') },
};
