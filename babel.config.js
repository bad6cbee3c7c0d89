module.exports = {
  // React Native's own preset cannot compile zod 4's namespace exports.
  presets: [
    [
      'babel-preset-expo',
      {native: {unstable_transformProfile: 'hermes-stable'}},
    ],
  ],
};
