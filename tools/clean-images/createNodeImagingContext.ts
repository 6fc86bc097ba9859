import {createNodeAdapters, loadNodeSkia} from '../../dev/node/createNodeAdapters';
import type {ImagingContext} from '../../src/imaging/ImagingContext';

/** Skia on CPU surfaces, and the app's model on onnxruntime-web. */
export async function createNodeImagingContext(): Promise<ImagingContext> {
  const skia = await loadNodeSkia();
  const {surfaceFactory, inferenceRuntime} = await createNodeAdapters(skia);
  return {skia, surfaceFactory, inferenceRuntime};
}
