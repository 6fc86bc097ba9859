import {Skia} from '@shopify/react-native-skia';
import {AppState, Platform} from 'react-native';
import type {SurfaceFactory} from '../SurfaceFactory';

/**
 * Surfaces live in the GPU context of the JavaScript thread. A snapshot must go through
 * `makeNonTextureImage` before a `<Canvas>`, which draws on another thread, can show it.
 */
export const nativeSurfaceFactory: SurfaceFactory = {
  createSurface(width, height) {
    // iOS discards the GPU work of an app in the background, where a save or an export can continue.
    const canUseGpu = Platform.OS !== 'ios' || AppState.currentState === 'active';
    const surface = canUseGpu
      ? Skia.Surface.MakeOffscreen(width, height)
      : Skia.Surface.Make(width, height);
    if (surface === null) {
      throw new Error(`Skia could not allocate a surface of ${width}×${height} px.`);
    }
    return surface;
  },
};
