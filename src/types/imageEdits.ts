import type {NormalizedRect, Point} from './geometry';

export interface CleanUpSettings {
  cleansBackground: boolean;
  /** 0 (lighter) to 1 (darker). 0.5 is the level estimated from the image's own print. */
  threshold: number;
  removesHandwriting: boolean;
  keepsColors: boolean;
}

export interface BrushStroke {
  tool: 'erase' | 'restore';
  /** Brush diameter as a fraction of the image width. */
  width: number;
  /** Fractions (0–1) of the image's width and height. */
  points: Point[];
}

export interface AreaStroke {
  tool: 'eraseArea';
  rect: NormalizedRect;
}

export type Stroke = BrushStroke | AreaStroke;

/** Everything that turns a question's uncleaned crop and mask into its saved image. */
export interface ImageEdits {
  settings: CleanUpSettings;
  strokes: Stroke[];
}
