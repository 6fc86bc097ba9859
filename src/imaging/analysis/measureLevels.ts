import type {RgbaImage} from '../../platform/InferenceRuntime';
import {CHANNEL_COUNT, getLuminance} from '../pixels';
import {MASK_PRINT_CHANNEL} from './segmentHandwriting';

/** Brightnesses relative to the local paper, which is 1. */
export interface Levels {
  /** The core of a printed stroke. */
  ink: number;
  /** The darkest that paper grain and sensor noise get. */
  grain: number;
}

const DEFAULT_INK_LEVEL = 0.3;
/** Above this, a page's only marks are taken for show-through, and are not amplified. */
const MAX_INK_LEVEL = 0.7;
const MIN_MARK_CONTRAST = 0.12;
const MIN_INK_SAMPLE_COUNT = 12;
const INK_PERCENTILE = 0.2;
const MIN_GRAIN_LEVEL = 0.8;
const GRAIN_DEVIATION_COUNT = 3.5;

/**
 * Measures the page from point `samples` and the `background` behind each. With `maskSamples`,
 * only print counts as ink, so that dark handwriting does not leave faint print faint.
 */
export function measureLevels(
  samples: RgbaImage,
  background: RgbaImage,
  maskSamples: RgbaImage | null,
): Levels {
  const ratios = new Float32Array(samples.width * samples.height).map(
    (_, index) =>
      getLuminance(samples.pixels, index) / Math.max(1, getLuminance(background.pixels, index)),
  );
  const grain = measureGrain(ratios);
  const maxInkRatio = Math.min(grain, 1 - MIN_MARK_CONTRAST);
  const inkRatios = ratios.filter(
    (ratio, index) =>
      ratio < maxInkRatio &&
      (maskSamples === null ||
        maskSamples.pixels[index * CHANNEL_COUNT + MASK_PRINT_CHANNEL]! > 127),
  );
  const ink =
    inkRatios.length < MIN_INK_SAMPLE_COUNT
      ? DEFAULT_INK_LEVEL
      : Math.min(MAX_INK_LEVEL, getPercentile(inkRatios.sort(), INK_PERCENTILE));
  return {ink, grain};
}

/** Estimates the noise from the bright half of the samples, which holds no ink. */
function measureGrain(ratios: Float32Array): number {
  const sortedRatios = ratios.slice().sort();
  const paperLevel = getPercentile(sortedRatios, 0.55);
  const deviation = getPercentile(sortedRatios, 0.86) - paperLevel;
  return Math.max(MIN_GRAIN_LEVEL, Math.min(1, paperLevel) - GRAIN_DEVIATION_COUNT * deviation);
}

function getPercentile(sortedValues: Float32Array, fraction: number): number {
  return sortedValues[Math.floor(fraction * sortedValues.length)]!;
}
