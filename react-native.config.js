module.exports = {
  dependencies: {
    // ML Kit uploads usage metrics, which only Android can block. iOS uses Vision instead.
    '@react-native-ml-kit/text-recognition': {platforms: {ios: null}},
  },
};
