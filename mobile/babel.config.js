// Metro selects this profile for Hermes by itself. Jest would get the older one, which lowers far
// more syntax.
const TEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

const TEST_CONFIG = {
  presets: [['babel-preset-expo', TEST_OPTIONS]],
  overrides: [
    {
      // Reanimated's mock imports the whole library for a few constants, and runs no worklet.
      test: /react-native-reanimated/,
      presets: [
        ['babel-preset-expo', { ...TEST_OPTIONS, lazyImports: () => true, reanimated: false }],
      ],
    },
  ],
};

module.exports = (api) => (api.env('test') ? TEST_CONFIG : { presets: ['babel-preset-expo'] });
