import {Asset} from 'expo-asset';
import type {InferenceSession} from 'onnxruntime-react-native';
import cleanUpModel from '../../../assets/models/clean-up.onnx';
import type {InferenceRuntime} from '../InferenceRuntime';
import {convertUriToPath} from './filePaths';

/** Importing the package loads its native library, which launch should not wait for. */
function requireRuntime(): typeof import('onnxruntime-react-native') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('onnxruntime-react-native');
}

async function loadSession(): Promise<InferenceSession> {
  // A release build uses no network here: it resolves or copies the file that the app embeds.
  const {localUri} = await Asset.fromModule(cleanUpModel).downloadAsync();
  if (localUri === null) {
    throw new Error('The asset clean-up.onnx has no localUri after downloadAsync.');
  }
  return requireRuntime().InferenceSession.create(convertUriToPath(localUri));
}

export function createNativeInferenceRuntime(): InferenceRuntime {
  let sessionPromise: Promise<InferenceSession> | undefined;

  function getSession(): Promise<InferenceSession> {
    sessionPromise ??= loadSession().catch(error => {
      sessionPromise = undefined;
      throw error;
    });
    return sessionPromise;
  }

  return {
    async runCleanUpModel({pixels, width, height}) {
      // The native side ignores `byteOffset` and reads `width × height × 4` bytes from the buffer.
      if (pixels.byteOffset !== 0) {
        throw new Error(`pixels.byteOffset must be 0, but is ${pixels.byteOffset}.`);
      }
      const session = await getSession();
      const {Tensor} = requireRuntime();
      const {mask} = await session.run({image: new Tensor('uint8', pixels, [1, height, width, 4])});
      if (mask === undefined) {
        throw new Error('The model clean-up.onnx has no output named "mask".');
      }
      return {pixels: mask.data as Uint8Array, width, height};
    },
  };
}
