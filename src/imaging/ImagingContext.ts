import type {Skia} from '@shopify/react-native-skia';
import type {InferenceRuntime} from '../platform/InferenceRuntime';
import type {SurfaceFactory} from '../platform/SurfaceFactory';

export type SkiaApi = typeof Skia;

/** The first parameter of the imaging functions. Callers dispose of every image returned. */
export interface ImagingContext {
  skia: SkiaApi;
  surfaceFactory: SurfaceFactory;
  inferenceRuntime: InferenceRuntime;
}
