import {Skia} from '@shopify/react-native-skia';
import type {SurfaceFactory} from '../SurfaceFactory';

/**
 * Surfaces live in the GPU context of the JavaScript thread. A snapshot must go through
 * `makeNonTextureImage` before a `<Canvas>`, which draws on another thread, can show it.
 */
export const nativeSurfaceFactory: SurfaceFactory = {
  createSurface(width, height) {
    const surface = Skia.Surface.MakeOffscreen(width, height);
    if (surface === null) {
      throw new Error(`Skia could not allocate a GPU surface of ${width}×${height} px.`);
    }
    return surface;
  },
};
