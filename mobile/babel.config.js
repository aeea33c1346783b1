module.exports = {
  // Metro picks this profile by itself. Jest would pick an older Hermes's, which is also slower.
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
};
