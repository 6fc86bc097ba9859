export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in the units of its container, such as viewport points or millimeters of a page. */
export interface Frame extends Point, Size {}

/** A rectangle in fractions (0–1) of an image's width and height. */
export interface NormalizedRect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Top-left, top-right, bottom-right and bottom-left corners. */
export type Quad = [Point, Point, Point, Point];
