const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment, with the CanvasKit that Skia's Jest setup draws with. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
