import type {SkImage, SkRect} from '@shopify/react-native-skia';

import {getImageSize} from '../../src/imaging/imageSize';
import {CHANNEL_COUNT, getLuminance, getRgbaInfo} from '../../src/imaging/pixels';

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
