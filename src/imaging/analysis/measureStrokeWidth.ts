import type {RgbaImage} from '../../platform/InferenceRuntime';
import {getLuminance} from '../pixels';

/** The change in luminance, as a ratio and on a 0–255 scale, that counts as a stroke's edge. */
const EDGE_RATIO = 0.78;
const MIN_EDGE_CONTRAST = 14;
/** A longer dark run is a fill, a shadow or a horizontal line. */
const MAX_STROKE_WIDTH = 32;
const MIN_RUN_COUNT = 8;

/** Returns the median length in pixels of the dark runs in `rows`, or 0 if there are too few. */
export function measureStrokeWidth(rows: RgbaImage): number {
  const runLengths: number[] = [];
  for (let y = 0; y < rows.height; y++) {
    let runStart: number | null = null;
    // The brightest value since the last run ended, or the darkest since this one began.
    let extreme = 0;
    for (let x = 0; x < rows.width; x++) {
      const luminance = getLuminance(rows.pixels, y * rows.width + x);
      if (runStart === null && isEdge(luminance, extreme)) {
        runStart = x;
        extreme = luminance;
      } else if (runStart !== null && isEdge(extreme, luminance)) {
        runLengths.push(x - runStart);
        runStart = null;
        extreme = luminance;
      } else {
        extreme = runStart === null ? Math.max(extreme, luminance) : Math.min(extreme, luminance);
      }
    }
  }
  const widths = Uint16Array.from(runLengths.filter(length => length <= MAX_STROKE_WIDTH)).sort();
  return widths.length < MIN_RUN_COUNT ? 0 : widths[widths.length >> 1]!;
}

function isEdge(dark: number, light: number): boolean {
  return dark < EDGE_RATIO * light && light - dark > MIN_EDGE_CONTRAST;
}
