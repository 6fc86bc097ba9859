import {Skia} from '@shopify/react-native-skia';
import type {ImagingContext} from '../imaging/ImagingContext';
import type {ServiceContext} from './ServiceContext';

export function getImagingContext({
  surfaceFactory,
  inferenceRuntime,
}: ServiceContext): ImagingContext {
  return {skia: Skia, surfaceFactory, inferenceRuntime};
}
