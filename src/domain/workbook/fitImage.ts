import type {Size} from '../../types/geometry';

/** About 127 dpi. A crop of a few words would otherwise be enlarged into a blurred poster. */
const MAX_MILLIMETERS_PER_PIXEL = 0.2;

/** Returns the printed size of an image of `pixelSize` within `area`, both in millimeters. */
export function fitImage(pixelSize: Size, area: Size): Size {
  const scale = Math.min(
    area.width / pixelSize.width,
    area.height / pixelSize.height,
    MAX_MILLIMETERS_PER_PIXEL,
  );
  return {width: pixelSize.width * scale, height: pixelSize.height * scale};
}
