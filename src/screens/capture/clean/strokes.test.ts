import {beginStroke, extendStroke, touchesPage} from './strokes';

const FRAME = {x: 20, y: 100, width: 200, height: 100};
const CENTER = {x: 120, y: 150};

describe('beginStroke', () => {
  test('makes the brush finer on the page when zoomed in', () => {
    const zoomedFrame = {x: -80, y: 50, width: 400, height: 200};

    expect(beginStroke('erase', 0, FRAME, CENTER)).toMatchObject({width: 0.03});
    expect(beginStroke('erase', 0, zoomedFrame, CENTER)).toMatchObject({width: 0.015});
  });
});

describe('extendStroke', () => {
  test('skips a sample that has barely moved', () => {
    const stroke = beginStroke('erase', 0, FRAME, CENTER);

    expect(extendStroke(stroke, FRAME, CENTER, {x: 120.5, y: 150})).toBe(stroke);
  });

  test('clamps an area that is dragged up and left off the page', () => {
    const stroke = beginStroke('eraseArea', 0, FRAME, CENTER);

    expect(extendStroke(stroke, FRAME, CENTER, {x: 0, y: 0})).toEqual({
      tool: 'eraseArea',
      rect: {x: 0, y: 0, w: 0.5, h: 0.5},
    });
  });
});

describe('touchesPage', () => {
  test('is false for a tap away from the page', () => {
    expect(touchesPage(beginStroke('erase', 1, FRAME, {x: 120, y: 70}), FRAME)).toBe(false);
  });

  test('is true when only the rim of the brush reaches the page', () => {
    expect(touchesPage(beginStroke('erase', 1, FRAME, {x: 120, y: 85}), FRAME)).toBe(true);
  });

  test('is false for a tap with the area tool', () => {
    expect(touchesPage(beginStroke('eraseArea', 1, FRAME, CENTER), FRAME)).toBe(false);
  });
});
