import {Skia, type SkCanvas} from '@shopify/react-native-skia';

import {createTestImaging} from '../../test/support/createTestImaging';
import {drawPage, printRect} from '../../test/support/drawPage';
import {measureRegion} from '../../test/support/measureImage';
import {getRectCorners, mapQuad} from '../domain/quad';
import type {Quad} from '../types/geometry';
import {cropImage, WHOLE_PHOTO} from './cropImage';
import {getImageSize} from './imageSize';

const imaging = createTestImaging();

describe('cropImage', () => {
  test('saves a 1600×600 crop of a 4000×3000 photo as 1600×600', () => {
    const photo = drawPage([], {size: {width: 4000, height: 3000}});
    const corners = getRectCorners({x: 0.1, y: 0.3, w: 0.4, h: 0.2});

    const crop = cropImage(imaging, photo, {corners, quarterTurns: 0});

    expect(getImageSize(crop)).toEqual({width: 1600, height: 600});
  });

  test('caps the long edge at 2000 px', () => {
    const photo = drawPage([], {size: {width: 300, height: 4000}});

    expect(getImageSize(cropImage(imaging, photo, WHOLE_PHOTO))).toEqual({
      width: 150,
      height: 2000,
    });
  });

  test('does not blur a box that lies between pixels', () => {
    const photo = drawPage([printRect({x: 100, y: 0, width: 1, height: 320}, 'black')]);
    const corners = getRectCorners({x: 0.1011, y: 0.1, w: 0.5, h: 0.5});

    const crop = cropImage(imaging, photo, {corners, quarterTurns: 0});

    expect(measureRegion(crop).darkest).toBeLessThan(2);
  });

  test.each([
    {quarterTurns: 1, width: 320, height: 480, x: 310, y: 0},
    {quarterTurns: 2, width: 480, height: 320, x: 470, y: 310},
    {quarterTurns: 3, width: 320, height: 480, x: 0, y: 470},
  ])('rotates clockwise by $quarterTurns quarter turns', ({quarterTurns, width, height, x, y}) => {
    const photo = drawPage([printRect({x: 0, y: 0, width: 20, height: 20}, 'black')]);

    const crop = cropImage(imaging, photo, {...WHOLE_PHOTO, quarterTurns});

    expect(getImageSize(crop)).toEqual({width, height});
    expect(measureRegion(crop, {x, y, width: 10, height: 10}).lightest).toBeLessThan(2);
  });

  test('stretches a page seen in perspective over the whole crop', () => {
    const page: Quad = [
      {x: 120, y: 40},
      {x: 380, y: 60},
      {x: 450, y: 300},
      {x: 30, y: 270},
    ];
    const drawBlackPage = (canvas: SkCanvas) =>
      canvas.drawPath(Skia.PathBuilder.Make().addPoly(page, true).build(), Skia.Paint());
    const corners = mapQuad(page, ({x, y}) => ({x: x / 480, y: y / 320}));

    const crop = cropImage(imaging, drawPage([drawBlackPage]), {corners, quarterTurns: 0});

    const interior = {x: 3, y: 3, width: crop.width() - 6, height: crop.height() - 6};
    expect(measureRegion(crop, interior).lightest).toBeLessThan(2);
  });

  test('rejects corners that enclose no area', () => {
    const corners = getRectCorners({x: 0.5, y: 0.5, w: 0, h: 0});

    expect(() => cropImage(imaging, drawPage([]), {corners, quarterTurns: 0})).toThrow(/no area/);
  });
});
