import type {SkImage} from '@shopify/react-native-skia';
import {getDistance, mapQuad, rotatePoint, WHOLE_IMAGE} from '../domain/quad';
import type {Point, Quad, Size} from '../types/geometry';
import {computeQuadToSquareMatrix} from './homography';
import {capLongEdge, getImageSize} from './imageSize';
import type {ImagingContext} from './ImagingContext';
import {renderImage} from './renderImage';
import {FILTER_LINEAR, MIPMAP_NONE} from './skiaConstants';

export interface Crop {
  /** A convex quad, in fractions (0–1) of the photo as it stands after `quarterTurns`. */
  corners: Quad;
  /** Clockwise, 0–3. */
  quarterTurns: number;
}

const MAX_CROP_EDGE = 2000;

export const WHOLE_PHOTO: Crop = {corners: WHOLE_IMAGE, quarterTurns: 0};

/** Rotates, crops and rectifies `photo`, then caps the long edge at 2000 px. Never upscales. */
export function cropImage(imaging: ImagingContext, photo: SkImage, crop: Crop): SkImage {
  const photoSize = getImageSize(photo);
  const quad = mapQuad(crop.corners, corner => locateInPhoto(corner, crop.quarterTurns, photoSize));
  const size = capLongEdge(measureQuad(quad), MAX_CROP_EDGE);
  const matrix = computeQuadToSquareMatrix(quad).flat();
  if (!matrix.every(Number.isFinite)) {
    throw new Error(`crop.corners enclose no area: ${JSON.stringify(crop.corners)}`);
  }
  return renderImage(imaging, size, canvas => {
    canvas.scale(size.width, size.height);
    canvas.concat(matrix);
    // A decoded photo shrinks by at most about 2, where bilinear sampling still reads every pixel.
    canvas.drawImageOptions(photo, 0, 0, FILTER_LINEAR, MIPMAP_NONE);
  });
}

/** Undoes the rotation, and snaps to whole pixels so that a box crop is an exact copy. */
function locateInPhoto(corner: Point, quarterTurns: number, photoSize: Size): Point {
  const point = rotatePoint(corner, (4 - quarterTurns) % 4);
  return {x: Math.round(point.x * photoSize.width), y: Math.round(point.y * photoSize.height)};
}

function measureQuad([topLeft, topRight, bottomRight, bottomLeft]: Quad): Size {
  return {
    width: (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2,
    height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
  };
}
