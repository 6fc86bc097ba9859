import type {SkSurface} from '@shopify/react-native-skia';

export interface SurfaceFactory {
  /** Creates an offscreen surface, which the caller disposes. Throws when allocation fails. */
  createSurface(width: number, height: number): SkSurface;
}
