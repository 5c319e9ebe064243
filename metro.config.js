const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Spares Metro from watching the thousands of files in server/.venv.
    blockList: /[/\\]\.venv[/\\]/,
  },
});
