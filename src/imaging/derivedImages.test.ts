import {createTestImaging} from '../../test/support/createTestImaging';
import {drawPage, printRect} from '../../test/support/drawPage';
import {measureRegion} from '../../test/support/measureImage';
import {decodeImage} from './codec';
import {createRegionJpeg, createThumbnailJpeg} from './derivedImages';
import {getImageSize} from './imageSize';

const imaging = createTestImaging();

function drawBlackImage(width: number, height: number) {
  return drawPage([], {size: {width, height}, paperColor: 'black'});
}

describe('createThumbnailJpeg', () => {
  test('shows the top of a tall image at full width', () => {
    const top = printRect({x: 0, y: 0, width: 1800, height: 620}, 'black');
    const image = drawPage([top], {size: {width: 1800, height: 1200}});

    const thumbnail = decodeImage(imaging, createThumbnailJpeg(imaging, image));

    expect(getImageSize(thumbnail)).toEqual({width: 900, height: 300});
    expect(measureRegion(thumbnail).lightest).toBeLessThan(5);
  });

  test('centers a short image on white', () => {
    const thumbnail = decodeImage(imaging, createThumbnailJpeg(imaging, drawBlackImage(600, 40)));

    expect(measureRegion(thumbnail, {x: 0, y: 0, width: 600, height: 70}).darkest).toBeGreaterThan(
      250,
    );
    expect(measureRegion(thumbnail, {x: 0, y: 85, width: 600, height: 30}).lightest).toBeLessThan(
      5,
    );
  });
});

describe('createRegionJpeg', () => {
  test('holds the region alone, inside a white margin', () => {
    const rect = {x: 0.25, y: 0.5, w: 0.2, h: 0.08};

    const region = decodeImage(imaging, createRegionJpeg(imaging, drawBlackImage(200, 100), rect));

    expect(getImageSize(region)).toEqual({width: 72, height: 40});
    expect(measureRegion(region).darkCount).toBe(40 * 8);
  });
});
