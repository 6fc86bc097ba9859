import {Skia, type SkImage, type SkRect} from '@shopify/react-native-skia';

import type {DeviceState} from '../../dev/fakes/DeviceState';
import {DEFAULT_CLEAN_UP_SETTINGS} from '../../src/imaging/defaultSettings';
import {getImageSize} from '../../src/imaging/imageSize';
import type {ImagingContext} from '../../src/imaging/ImagingContext';
import {CHANNEL_COUNT, getLuminance, getRgbaInfo} from '../../src/imaging/pixels';
import {renderCleanImage} from '../../src/imaging/renderCleanImage';
import {startCleanUp} from '../../src/imaging/startCleanUp';
import type {CleanUpSettings, Stroke} from '../../src/types/imageEdits';
import {createTestAdapters} from './createTestAdapters';

export function createTestImaging(device?: Partial<DeviceState>): ImagingContext {
  const {surfaceFactory, inferenceRuntime} = createTestAdapters(device);
  return {skia: Skia, surfaceFactory, inferenceRuntime};
}

interface CleanOptions extends Partial<CleanUpSettings> {
  strokes?: Stroke[];
  /** A drawn mask, or `model` to run the real model. By default the shader works alone. */
  mask?: SkImage | 'model';
}

/** Returns the image that saving `crop` would store. It consumes `crop` and `mask`. */
export async function cleanPage(
  crop: SkImage,
  {strokes = [], mask, ...settings}: CleanOptions = {},
): Promise<SkImage> {
  const imaging = createTestImaging({failsInference: mask !== 'model'});
  const job = startCleanUp(imaging, crop, mask === 'model' ? null : mask);
  const layers = await job.waitForLayers();
  if (mask === 'model' && layers.mask === null) {
    throw job.getState().error;
  }
  const edits = {settings: {...DEFAULT_CLEAN_UP_SETTINGS, ...settings}, strokes};
  const image = renderCleanImage(imaging, layers, edits);
  job.dispose();
  return image;
}

/** Values are 0–255. `darkCount` is the number of pixels below half brightness. */
export interface RegionStatistics {
  darkest: number;
  lightest: number;
  mean: number;
  darkCount: number;
  meanColor: {red: number; green: number; blue: number};
}

export function measureRegion(
  image: SkImage,
  rect: SkRect = {x: 0, y: 0, ...getImageSize(image)},
): RegionStatistics {
  const pixels = image.readPixels(rect.x, rect.y, getRgbaInfo(rect))!;
  const indices = Array.from({length: rect.width * rect.height}, (_, index) => index);
  const luminances = indices.map(index => getLuminance(pixels, index));
  const averageChannel = (channel: number) =>
    indices.reduce((sum, index) => sum + pixels[index * CHANNEL_COUNT + channel]!, 0) /
    indices.length;
  return {
    darkest: luminances.reduce((darkest, value) => Math.min(darkest, value)),
    lightest: luminances.reduce((lightest, value) => Math.max(lightest, value)),
    mean: luminances.reduce((sum, value) => sum + value) / indices.length,
    darkCount: luminances.filter(value => value < 128).length,
    meanColor: {red: averageChannel(0), green: averageChannel(1), blue: averageChannel(2)},
  };
}

/** Returns the largest difference between two images of one size, in any channel of any pixel. */
export function measureMaxDifference(first: SkImage, second: SkImage): number {
  const info = getRgbaInfo(getImageSize(first));
  const firstPixels = first.readPixels(0, 0, info) as Uint8Array;
  const secondPixels = second.readPixels(0, 0, info) as Uint8Array;
  return firstPixels.reduce(
    (maximum, value, index) => Math.max(maximum, Math.abs(value - secondPixels[index]!)),
    0,
  );
}
