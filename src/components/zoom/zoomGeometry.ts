import {clampValue} from '../../domain/clampValue';
import {fitSize} from '../../domain/fitSize';
import type {Frame, Point, Size} from '../../types/geometry';

export interface ZoomLayout {
  viewportSize: Size;
  /** Only its aspect ratio matters. */
  contentSize: Size;
  /** Space kept between the content and the viewport's edges. */
  padding: number;
  maxScale: number;
}

/** Relative to the fitted content: `scale` about its center, then the translation `x`, `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = {scale: 1, x: 0, y: 0};

/** Returns the largest centered frame of the content's aspect ratio inside the padding. */
export function getFittedFrame({viewportSize, contentSize, padding}: ZoomLayout): Frame {
  'worklet';
  const {width, height} = fitSize(contentSize, {
    width: Math.max(1, viewportSize.width - 2 * padding),
    height: Math.max(1, viewportSize.height - 2 * padding),
  });
  return {
    x: (viewportSize.width - width) / 2,
    y: (viewportSize.height - height) / 2,
    width,
    height,
  };
}

export function getZoomedFrame(layout: ZoomLayout, {scale, x, y}: ZoomTransform): Frame {
  'worklet';
  const fittedFrame = getFittedFrame(layout);
  const width = fittedFrame.width * scale;
  const height = fittedFrame.height * scale;
  return {
    x: (layout.viewportSize.width - width) / 2 + x,
    y: (layout.viewportSize.height - height) / 2 + y,
    width,
    height,
  };
}

/** Centers the content on an axis where it fits, and leaves no gap on an axis where it overflows. */
export function clampTransform(layout: ZoomLayout, transform: ZoomTransform): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale, 1, layout.maxScale);
  const {width, height} = getFittedFrame(layout);
  const maxX = Math.max(0, (width * scale - layout.viewportSize.width) / 2 + layout.padding);
  const maxY = Math.max(0, (height * scale - layout.viewportSize.height) / 2 + layout.padding);
  return {scale, x: clampValue(transform.x, -maxX, maxX), y: clampValue(transform.y, -maxY, maxY)};
}

/** Multiplies the scale by `factor`, and moves the content under `from` to `to`. */
export function pinchTransform(
  layout: ZoomLayout,
  transform: ZoomTransform,
  from: Point,
  to: Point,
  factor: number,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, layout.maxScale);
  const ratio = scale / transform.scale;
  const centerX = layout.viewportSize.width / 2;
  const centerY = layout.viewportSize.height / 2;
  return clampTransform(layout, {
    scale,
    x: to.x - centerX - (from.x - centerX - transform.x) * ratio,
    y: to.y - centerY - (from.y - centerY - transform.y) * ratio,
  });
}

/** Converts a viewport point to fractions of `frame`. The result may lie outside 0–1. */
export function toContentPoint(frame: Frame, point: Point): Point {
  'worklet';
  return {x: (point.x - frame.x) / frame.width, y: (point.y - frame.y) / frame.height};
}

export function toViewportPoint(frame: Frame, point: Point): Point {
  'worklet';
  return {x: frame.x + point.x * frame.width, y: frame.y + point.y * frame.height};
}
