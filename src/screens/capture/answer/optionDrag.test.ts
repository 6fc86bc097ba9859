import {findDragTarget, findTouchedBox} from './optionDrag';

const FRAME = {x: 0, y: 0, width: 400, height: 200};
const BOX = {key: 7, rect: {x: 0.1, y: 0.1, w: 0.5, h: 0.1}};
const BOTTOM_LEFT_CORNER = {x: 41, y: 39};

test('a drag from the corner of an unselected box draws the next box', () => {
  expect(findDragTarget([BOX], null, FRAME, BOTTOM_LEFT_CORNER)).toBeNull();
});

test('a drag from the corner of the selected box resizes it', () => {
  expect(findDragTarget([BOX], BOX.key, FRAME, BOTTOM_LEFT_CORNER)).toEqual({
    ...BOX,
    handle: {kind: 'corner', index: 3},
  });
});

test('a drag from the middle of an unselected box moves it', () => {
  expect(findDragTarget([BOX], null, FRAME, {x: 140, y: 30})).toEqual({
    ...BOX,
    handle: {kind: 'body'},
  });
});

test('a touch inside two boxes takes the smaller', () => {
  const largeBox = {key: 8, rect: {x: 0, y: 0, w: 1, h: 1}};

  expect(findTouchedBox([largeBox, BOX], FRAME, {x: 140, y: 30})).toBe(BOX);
});
