import type {Levels} from './analysis/measureLevels';

/** Brightnesses relative to the local paper, at which the output turns black or white. */
export interface ToneCurve {
  blackPoint: number;
  /** Applies without a mask, and where the model sees a mark to keep. */
  whitePoint: number;
  /** Applies where the model is sure of print: high, so that faint print survives. */
  printWhitePoint: number;
  /** Applies where the model sees bare paper: low, so that only a dark mark overrules it. */
  paperWhitePoint: number;
}

/** Fits the curve to the page's own `levels`; `threshold` is the slider, with 0.5 as neutral. */
export function computeToneCurve({ink, grain}: Levels, threshold: number): ToneCurve {
  'worklet';
  const contrast = 1 - ink;
  const darkening = 2 * threshold - 1;

  function adjustWhitePoint(whitePoint: number): number {
    const limit = darkening > 0 ? 0.98 : ink + 0.35 * contrast;
    return whitePoint + Math.abs(darkening) * (limit - whitePoint);
  }

  const whitePoint = Math.min(grain, 1 - 0.22 * contrast);
  return {
    blackPoint: ink + darkening * 0.35 * contrast,
    whitePoint: adjustWhitePoint(whitePoint),
    printWhitePoint: adjustWhitePoint(Math.max(whitePoint, Math.min(grain, 1 - 0.12 * contrast))),
    paperWhitePoint: adjustWhitePoint(ink + 0.35 * contrast),
  };
}
