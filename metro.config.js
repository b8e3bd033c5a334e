const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapedRoot = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro would otherwise watch these directories, which hold many files and no app code.
    blockList: new RegExp(`^${escapedRoot}/(\\.cache|screenshots|server|test-results)(/|$)`),
  },
});
