import {toContentPoint, toViewportPoint} from '../../../components/zoom/zoomGeometry';
import type {OptionDraft} from '../../../domain/answerDraft';
import {getRectCorners, mapQuad} from '../../../domain/quad';
import {createRegion, dragRect, findHandle, type Handle} from '../../../domain/quadHandles';
import type {Frame, NormalizedRect, Point} from '../../../types/geometry';

/** In viewport points. It is less than the crop's, because option boxes lie close together. */
const HANDLE_HIT_RADIUS = 18;

export interface OptionBox extends Pick<OptionDraft, 'key'> {
  rect: NormalizedRect;
}

/** Null stands for a drag that draws a new box. */
export type OptionDragTarget = (OptionBox & {handle: Handle}) | null;

function findBoxHandle({rect}: OptionBox, frame: Frame, touch: Point): Handle | null {
  'worklet';
  const outline = mapQuad(getRectCorners(rect), corner => toViewportPoint(frame, corner));
  return findHandle(outline, touch, HANDLE_HIT_RADIUS);
}

/** Returns the smallest of `boxes` that contains `touch`, which is in viewport points. */
export function findTouchedBox(boxes: OptionBox[], frame: Frame, touch: Point): OptionBox | null {
  'worklet';
  const {x, y} = toContentPoint(frame, touch);
  const touchedBoxes = boxes
    .filter(({rect}) => x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h)
    .sort((first, second) => first.rect.w * first.rect.h - second.rect.w * second.rect.h);
  return touchedBoxes[0] ?? null;
}

/**
 * Only the selected box can be resized, and any other moves only from its middle. A drag from the
 * border of one option can thus draw the option next to it.
 */
export function findDragTarget(
  boxes: OptionBox[],
  selectedKey: number | null,
  frame: Frame,
  touch: Point,
): OptionDragTarget {
  'worklet';
  const selectedBox = boxes.find(box => box.key === selectedKey);
  const selectedHandle = selectedBox && findBoxHandle(selectedBox, frame, touch);
  if (selectedBox && selectedHandle) {
    return {...selectedBox, handle: selectedHandle};
  }
  const touchedBox = findTouchedBox(boxes, frame, touch);
  const handle = touchedBox && findBoxHandle(touchedBox, frame, touch);
  return touchedBox && handle?.kind === 'body' ? {...touchedBox, handle} : null;
}

/** Returns null while a new box is still too small. */
export function computeDraggedRect(
  dragTarget: OptionDragTarget,
  frame: Frame,
  start: Point,
  position: Point,
): NormalizedRect | null {
  'worklet';
  const from = toContentPoint(frame, start);
  const to = toContentPoint(frame, position);
  return dragTarget
    ? dragRect(dragTarget.rect, dragTarget.handle, {x: to.x - from.x, y: to.y - from.y})
    : createRegion([from, to]);
}
