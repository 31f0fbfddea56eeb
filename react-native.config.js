module.exports = {
  dependencies: {
    // Not rendered on Android: see src/device/native/BlurView.tsx.
    '@react-native-community/blur': {platforms: {android: null}},
  },
};
