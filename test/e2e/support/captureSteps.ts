import type {Locator} from 'playwright-core';

import {getFittedFrame, toViewportPoint} from '../../../src/components/zoom/zoomGeometry';
import type {Point, Size} from '../../../src/types/geometry';
import {addNote, addSubject} from './librarySteps';
import type {Phone} from './Phone';

const CAMERA_PHOTO_SIZE: Size = {width: 1350, height: 1800};
const PHOTO_PADDING = 20;

/** The model and the recognizer load and run in WebAssembly here. */
const IMAGING_TIMEOUT_MILLISECONDS = 180_000;

/** Returns the drag from (`left`, `top`) to (`right`, `bottom`). */
export function createDiagonal(left: number, top: number, right: number, bottom: number): Point[] {
  return [
    {x: left, y: top},
    {x: right, y: bottom},
  ];
}

/** Questions 14 and 15 of the preview camera's physics paper, in fractions of the photo. */
export const CHOICE_QUESTION = createDiagonal(0.14, 0.1, 0.86, 0.37);
export const SHORT_QUESTION = createDiagonal(0.14, 0.4, 0.88, 0.53);

/** The four options of `CHOICE_QUESTION`, in fractions of its crop. */
export const OPTION_BOXES = [0, 1, 2, 3].map(index =>
  createDiagonal(0.03, 0.31 + index * 0.168, 0.32, 0.455 + index * 0.168),
);

export function getCropEditor(phone: Phone): Locator {
  return phone.page.getByRole('img', {name: /^Photo to crop/});
}

export function getOptionEditor(phone: Phone): Locator {
  return phone.page.getByRole('img', {name: 'Question with option boxes'});
}

export function selectRadio(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('radio', {name, exact: true}).tap();
}

/** Creates the subject "Physics" and its note "Midterm", and opens Source for it. */
export async function openSource(phone: Phone): Promise<void> {
  phone.page.setDefaultTimeout(IMAGING_TIMEOUT_MILLISECONDS);
  await addSubject(phone, 'Physics');
  await phone.tapButton(/^Physics/);
  await addNote(phone, 'Midterm');
  await phone.tapButton(/^Midterm/);
  await phone.tapButton('Add Question');
}

export async function photographPhysicsPaper(phone: Phone): Promise<void> {
  await phone.tapButton('Camera');
  await phone.tapButton('Physics paper');
  await getCropEditor(phone).locator('canvas').waitFor();
}

/** `path` is in fractions of the unzoomed photo, whose size is `photoSize`. */
export async function dragOnPhoto(
  phone: Phone,
  path: Point[],
  {photoSize = CAMERA_PHOTO_SIZE, beforeRelease = async () => {}} = {},
): Promise<void> {
  const editor = getCropEditor(phone);
  await editor.locator('canvas').waitFor();
  const viewportSize = (await editor.boundingBox())!;
  const layout = {viewportSize, contentSize: photoSize, padding: PHOTO_PADDING, maxScale: 1};
  const viewportPath = path
    .map(point => toViewportPoint(getFittedFrame(layout), point))
    .map(({x, y}) => ({x: x / viewportSize.width, y: y / viewportSize.height}));
  await phone.drag(editor, viewportPath, beforeRelease);
}

/** `path` is in fractions of the question's image. */
export async function dragOnQuestion(phone: Phone, path: Point[]): Promise<void> {
  const image = getOptionEditor(phone).locator('img').last();
  await image.waitFor();
  await phone.drag(image, path);
}

export function waitForRecognition(phone: Phone): Promise<void> {
  return phone.page.getByPlaceholder('Reading…').first().waitFor({state: 'detached'});
}
