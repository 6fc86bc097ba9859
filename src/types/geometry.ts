export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in fractions (0–1) of an image's width and height. */
export interface NormalizedRect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Top-left, top-right, bottom-right and bottom-left corners. */
export type Quad = [Point, Point, Point, Point];
