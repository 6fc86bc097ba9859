import {Skia} from '@shopify/react-native-skia';

import type {DeviceState} from '../../dev/fakes/DeviceState';
import type {ImagingContext} from '../../src/imaging/ImagingContext';
import {createTestAdapters} from './createTestAdapters';

export function createTestImaging(device?: Partial<DeviceState>): ImagingContext {
  const {surfaceFactory, inferenceRuntime} = createTestAdapters(device);
  return {skia: Skia, surfaceFactory, inferenceRuntime};
}
