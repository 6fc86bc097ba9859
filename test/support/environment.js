const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const initSqlJs = require('sql.js');

// WebAssembly loads outside the test sandbox, once for each worker process.
const librariesPromise = Promise.all([initCanvasKit(), initSqlJs()]);

module.exports = class WebAssemblyEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const [CanvasKit, sqlJs] = await librariesPromise;
    Object.assign(this.global, {
      CanvasKit,
      sqlJs,
      loadOnnxRuntime: () => require('onnxruntime-web'),
    });
  }
};
