import {drawPage, printRect} from '../../test/support/drawPage';
import {createTestImaging, measureRegion} from '../../test/support/imagingHelpers';
import {decodeImage} from './codec';
import {createRegionJpeg, createResizedJpeg, createThumbnailJpeg} from './derivedImages';
import {getImageSize} from './imageSize';

const imaging = createTestImaging();

function drawBlackImage(width: number, height: number) {
  return drawPage([], {size: {width, height}, paperColor: 'black'});
}

describe('createThumbnailJpeg', () => {
  it('shows the top of a tall image at full width', () => {
    const top = printRect({x: 0, y: 0, width: 1800, height: 620}, 'black');
    const image = drawPage([top], {size: {width: 1800, height: 1200}});

    const thumbnail = decodeImage(imaging, createThumbnailJpeg(imaging, image));

    expect(getImageSize(thumbnail)).toEqual({width: 900, height: 300});
    expect(measureRegion(thumbnail).lightest).toBeLessThan(5);
  });

  it('centers a short image on white', () => {
    const thumbnail = decodeImage(imaging, createThumbnailJpeg(imaging, drawBlackImage(600, 40)));

    expect(measureRegion(thumbnail, {x: 0, y: 0, width: 600, height: 70}).darkest).toBeGreaterThan(
      250,
    );
    expect(measureRegion(thumbnail, {x: 0, y: 85, width: 600, height: 30}).lightest).toBeLessThan(
      5,
    );
  });
});

describe('createResizedJpeg', () => {
  it('keeps the aspect ratio', () => {
    const base64 = createResizedJpeg(imaging, drawBlackImage(2000, 500), 800);

    expect(getImageSize(decodeImage(imaging, base64))).toEqual({width: 800, height: 200});
  });

  it('never upscales', () => {
    const base64 = createResizedJpeg(imaging, drawBlackImage(300, 100), 800);

    expect(getImageSize(decodeImage(imaging, base64))).toEqual({width: 300, height: 100});
  });

  it('keeps a one-pixel line visible at a quarter of the size', () => {
    const line = printRect({x: 400, y: 0, width: 1, height: 80}, 'black');
    const image = drawPage([line], {size: {width: 800, height: 80}, paperColor: 'white'});

    const resized = decodeImage(imaging, createResizedJpeg(imaging, image, 200));

    expect(measureRegion(resized).darkest).toBeLessThan(225);
  });
});

describe('createRegionJpeg', () => {
  it('holds the region alone, inside a white margin', () => {
    const rect = {x: 0.25, y: 0.5, w: 0.2, h: 0.08};

    const region = decodeImage(imaging, createRegionJpeg(imaging, drawBlackImage(200, 100), rect));

    expect(getImageSize(region)).toEqual({width: 72, height: 40});
    expect(measureRegion(region).darkCount).toBe(40 * 8);
  });
});
