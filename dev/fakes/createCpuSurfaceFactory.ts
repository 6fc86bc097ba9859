import type {Skia} from '@shopify/react-native-skia';

import type {SurfaceFactory} from '../../src/platform/SurfaceFactory';

/** CanvasKit leaks one WebGL context for each GPU surface, so the fakes draw on the CPU. */
export function createCpuSurfaceFactory(skia: typeof Skia): SurfaceFactory {
  return {
    createSurface(width, height) {
      const surface = width >= 1 && height >= 1 ? skia.Surface.Make(width, height) : null;
      if (!surface) {
        throw new Error(`Could not allocate a surface of ${width} × ${height} px`);
      }
      return surface;
    },
  };
}
