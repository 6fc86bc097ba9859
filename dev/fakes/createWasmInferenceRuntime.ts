import type * as OnnxRuntime from 'onnxruntime-web';

import type {InferenceRuntime} from '../../src/platform/InferenceRuntime';

export interface LoadedModel {
  Tensor: typeof OnnxRuntime.Tensor;
  session: OnnxRuntime.InferenceSession;
}

/** Runs the app's own model on onnxruntime-web. A failed load is retried by the next call. */
export function createWasmInferenceRuntime(
  loadModel: () => Promise<LoadedModel>,
): InferenceRuntime {
  let modelPromise: Promise<LoadedModel> | undefined;

  return {
    async runCleanUpModel({pixels, width, height}) {
      modelPromise ??= loadModel().catch(error => {
        modelPromise = undefined;
        throw error;
      });
      const {Tensor, session} = await modelPromise;
      // Worker mode detaches its input, so the tensor gets a copy.
      const image = new Tensor('uint8', pixels.slice(), [1, height, width, 4]);
      const {mask} = await session.run({image});
      const [, maskHeight, maskWidth] = mask?.dims ?? [];
      if (!mask || !maskHeight || !maskWidth) {
        throw new Error('Expected the model output "mask" with shape [1, height, width, 4]');
      }
      return {pixels: mask.data as Uint8Array, width: maskWidth, height: maskHeight};
    },
  };
}
