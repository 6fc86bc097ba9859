import {clampValue} from '../../domain/clampValue';
import type {RgbaImage} from '../../platform/InferenceRuntime';
import {getLuminance} from '../pixels';

const TILE_EDGE = 8;
/** Luminances, 0–255. */
const MAX_DARK_MEDIAN = 110;
const MAX_GROUND_SPREAD = 5;
/** Keeps the few tiles on a strong edge, such as a shadow's, from outvoting the text. */
const MAX_VOTE = 100;

/** SkSL that swaps light and dark but keeps hue. Applied twice, it changes nothing. */
export const INVERT_LIGHTNESS_FUNCTION = `
vec3 invertLightness(vec3 color) {
  return color + 1 - max(color.r, max(color.g, color.b)) - min(color.r, min(color.g, color.b));
}`;

export const INVERT_LIGHTNESS_SHADER = `
uniform shader image;
${INVERT_LIGHTNESS_FUNCTION}
vec4 main(vec2 position) {
  return vec4(invertLightness(image.eval(position).rgb), 1);
}`;

/**
 * Detects light text on a dark ground. Most tiles must be dark and flat, unlike a dark picture's,
 * and their marks must be lighter than their median, unlike those of a dim photo of paper.
 */
export function isDarkPage(samples: RgbaImage): boolean {
  let voteBalance = 0;
  let darkTileBalance = 0;
  for (let top = 0; top < samples.height; top += TILE_EDGE) {
    for (let left = 0; left < samples.width; left += TILE_EDGE) {
      const luminances = readTile(samples, left, top).sort();
      const median = luminances[luminances.length >> 1]!;
      const lightContrast = luminances[luminances.length - 1]! - median;
      const darkContrast = median - luminances[0]!;
      voteBalance += clampValue(lightContrast - darkContrast, -MAX_VOTE, MAX_VOTE);
      const isFlat = median - luminances[luminances.length >> 3]! <= MAX_GROUND_SPREAD;
      darkTileBalance += isFlat && median < MAX_DARK_MEDIAN ? 1 : -1;
    }
  }
  return voteBalance > MAX_VOTE / 2 && darkTileBalance > 0;
}

function readTile(samples: RgbaImage, left: number, top: number): Uint8Array {
  const width = Math.min(TILE_EDGE, samples.width - left);
  const height = Math.min(TILE_EDGE, samples.height - top);
  const luminances = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      luminances[y * width + x] = getLuminance(
        samples.pixels,
        (top + y) * samples.width + left + x,
      );
    }
  }
  return luminances;
}
