import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {getFittedFrame, toViewportPoint} from '../../src/components/zoom/zoomGeometry';
import type {NormalizedRect, Size} from '../../src/types/geometry';
import {createTestContext, type TestContext} from './createTestContext';
import {createTestPhoto} from './createTestPhoto';
import {addNote} from './libraryBuilders';
import {openMidterm, pressButton} from './userActions';

const PHOTO_SIZE: Size = {width: 320, height: 240};
const VIEWPORT_SIZE: Size = {width: 400, height: 400};

const EDITORS = {
  crop: {name: /^Photo to crop/, gestureId: 'crop-drag', padding: 20},
  clean: {name: 'Cleaned question', gestureId: 'clean-up-stroke', padding: 16},
  options: {name: 'Question with option boxes', gestureId: 'option-drag', padding: 12},
};

/** Opens Source for an empty note. */
export async function openSource(
  device?: Parameters<typeof createTestContext>[0],
): Promise<TestContext> {
  const context = await createTestContext(device);
  await addNote(context);
  await openMidterm(context);
  await pressButton('Add Question');
  return context;
}

export async function openCrop(photos = [createTestPhoto()]): Promise<TestContext> {
  const context = await openSource();
  context.script.filesToPick.push(...photos);
  await pressButton('Gallery');
  return context;
}

export async function continueToAnswer(): Promise<void> {
  await pressButton('Confirm');
  await pressButton('Next');
  await screen.findByText('Multiple choice');
}

export async function openAnswer(): Promise<TestContext> {
  const context = await openCrop();
  await continueToAnswer();
  return context;
}

/** Drags along the diagonal of `rect`, which is in fractions of the editor's image. */
export async function dragDiagonal(
  editor: keyof typeof EDITORS,
  {x, y, w, h}: NormalizedRect,
  contentSize = PHOTO_SIZE,
): Promise<void> {
  const {name, gestureId, padding} = EDITORS[editor];
  const viewport = await screen.findByRole('img', {name});
  fireEvent(viewport, 'layout', {nativeEvent: {layout: VIEWPORT_SIZE}});
  await waitForAnimationFrames();

  const frame = getFittedFrame({viewportSize: VIEWPORT_SIZE, contentSize, padding, maxScale: 1});
  const start = toViewportPoint(frame, {x, y});
  const end = toViewportPoint(frame, {x: x + w, y: y + h});
  fireGestureHandler(getByGestureTestId(gestureId), [
    {state: State.BEGAN, ...start},
    {state: State.ACTIVE, ...start},
    {state: State.ACTIVE, ...end},
    {state: State.END, ...end},
  ]);
  await waitForAnimationFrames();
}

/** Lets derived values and gesture handlers follow the last render. */
async function waitForAnimationFrames(): Promise<void> {
  await act(() => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 20))));
}

export async function drawOptionBoxes(count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await dragDiagonal('options', {x: 0.1, y: index / count, w: 0.6, h: 0.8 / count});
  }
}

export async function waitForLabels(expected: string[]): Promise<void> {
  await waitFor(() => {
    const fields = screen.getAllByLabelText(/^Option \d+ label$/);
    expect(fields.map(field => field.props.value)).toEqual(expected);
    expect(screen.queryByPlaceholderText('Reading…')).toBeNull();
  });
}
