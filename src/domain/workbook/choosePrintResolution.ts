import type {Size} from '../../types/geometry';
import {clampValue} from '../clampValue';

/** About 300 dpi. */
const MAX_PIXELS_PER_MILLIMETER = 12;
/** About 150 dpi, below which small print is hard to read. */
const MIN_PIXELS_PER_MILLIMETER = 6;

/** As JPEGs of dense print, about 15 MB: small enough for a web view and for an email. */
const PIXEL_BUDGET = 55e6;

/** Returns the pixels per millimeter at which images of `printedSizes` fit the PDF's budget. */
export function choosePrintResolution(printedSizes: readonly Size[]): number {
  const area = printedSizes.reduce((sum, {width, height}) => sum + width * height, 0);
  const affordableResolution = Math.sqrt(PIXEL_BUDGET / area);
  return clampValue(affordableResolution, MIN_PIXELS_PER_MILLIMETER, MAX_PIXELS_PER_MILLIMETER);
}
