// Skia reads React Native's asset registry and react-native-web reads its own, so every asset is
// registered in both. Each numbers its assets from 1, which keeps their ids equal.
const nativeRegistry = require('@react-native/assets-registry/registry');
const webRegistry = require('react-native-web/dist/modules/AssetRegistry');

module.exports = {
  getAssetByID: webRegistry.getAssetByID,
  registerAsset(asset) {
    nativeRegistry.registerAsset(asset);
    return webRegistry.registerAsset(asset);
  },
};
