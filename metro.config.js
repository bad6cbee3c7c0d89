const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Without 'module', ECharts resolves a tslib build that throws on load.
    unstable_conditionNames: ['react-native', 'module'],
  },
});
