import type * as OnnxRuntime from 'onnxruntime-web';

import type {LoadedModel} from '../../fakes/createWasmInferenceRuntime';
import {fetchBytes} from './blobs';
import {loadScript} from './loadScript';

declare const ort: typeof OnnxRuntime;

export async function loadModel(): Promise<LoadedModel> {
  const model = await fetchBytes('/static/models/clean-up.onnx');
  await loadScript('/static/onnxruntime/ort.wasm.min.js');
  // A worker keeps the UI responsive, as the native thread does on a phone.
  ort.env.wasm.proxy = true;
  return {Tensor: ort.Tensor, session: await ort.InferenceSession.create(model)};
}
