import {computeMean, isOnBorder, type Grid} from './grid';
import {findSmoothCells} from './morphology';
import {findRegions, markRegions} from './regions';

/** Lenient, so that wrinkles and soft shadows do not divide the page. */
const MIN_SMOOTH_RATIO = 0.86;
/** As a fraction of all cells. */
const MIN_SHADOW_AREA = 0.005;
const MAX_SHADOW_SATURATION = 0.4;

/**
 * Marks the cells of the background that show bare paper, lit or in shadow. Sharp edges divide the
 * background into smooth regions. The page is the largest bright one. A shadow is a nearly neutral
 * one that enters from outside the crop, whereas print is enclosed or strongly colored.
 */
export function findPaperCells(channels: Grid[], luminance: Grid): Grid {
  const regions = findRegions(findSmoothCells(luminance, MIN_SMOOTH_RATIO));
  const scores = regions.map(region => region.length * computeMean(luminance, region) ** 3);
  const page = regions[scores.indexOf(Math.max(...scores))];
  if (page === undefined) {
    return markRegions(luminance, []);
  }
  const pageColor = channels.map(channel => computeMean(channel, page));

  function isShadow(region: number[]): boolean {
    if (region.length < MIN_SHADOW_AREA * luminance.values.length) {
      return false;
    }
    const tint = channels.map((channel, index) => computeMean(channel, region) / pageColor[index]!);
    return (
      Math.min(...tint) >= (1 - MAX_SHADOW_SATURATION) * Math.max(...tint) &&
      region.some(index => isOnBorder(luminance, index))
    );
  }

  return markRegions(luminance, [page, ...regions.filter(isShadow)]);
}
