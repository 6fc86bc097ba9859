import {ImageFormat} from '@shopify/react-native-skia';

import {createTestImaging} from '../../test/support/createTestImaging';
import {drawPage, printRect} from '../../test/support/drawPage';
import {measureMaxDifference, measureRegion} from '../../test/support/measureImage';
import {UserError} from '../domain/UserError';
import {decodeImage, decodeMask, encodeJpeg, encodeMask} from './codec';
import {getImageSize} from './imageSize';
import {createImageFromPixels} from './pixels';

const imaging = createTestImaging();

/** An 80×40 JPEG whose stored top-left corner is black. */
function createOrientedJpeg(orientation: number) {
  const corner = printRect({x: 0, y: 0, width: 16, height: 16}, 'black');
  const jpeg = Buffer.from(
    encodeJpeg(drawPage([corner], {size: {width: 80, height: 40}})),
    'base64',
  );
  // APP1, "Exif", a big-endian TIFF header, and a directory that holds only tag 0x0112.
  const exifSegment = Buffer.from(
    `ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`.replaceAll(
      ' ',
      '',
    ),
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]).toString('base64');
}

describe('decodeImage', () => {
  test.each([
    {orientation: 1, width: 80, height: 40, x: 0, y: 0},
    {orientation: 2, width: 80, height: 40, x: 72, y: 0},
    {orientation: 3, width: 80, height: 40, x: 72, y: 32},
    {orientation: 4, width: 80, height: 40, x: 0, y: 32},
    {orientation: 5, width: 40, height: 80, x: 0, y: 0},
    {orientation: 6, width: 40, height: 80, x: 32, y: 0},
    {orientation: 7, width: 40, height: 80, x: 32, y: 72},
    {orientation: 8, width: 40, height: 80, x: 0, y: 72},
  ])('applies EXIF orientation $orientation', ({orientation, width, height, x, y}) => {
    const image = decodeImage(imaging, createOrientedJpeg(orientation));

    expect(getImageSize(image)).toEqual({width, height});
    expect(measureRegion(image, {x, y, width: 8, height: 8}).lightest).toBeLessThan(20);
  });

  test('turns transparent pixels white', () => {
    const source = createImageFromPixels(imaging, {
      width: 4,
      height: 4,
      pixels: new Uint8Array(64),
    });

    const image = decodeImage(imaging, source.encodeToBase64(ImageFormat.PNG));

    expect(measureRegion(image).darkest).toBeCloseTo(255);
  });

  test('caps the long edge at 4096 px', () => {
    const base64 = encodeJpeg(drawPage([], {size: {width: 8192, height: 64}}));

    expect(getImageSize(decodeImage(imaging, base64))).toEqual({width: 4096, height: 32});
  });

  test('keeps a one-pixel line visible at a quarter of the size', () => {
    const line = printRect({x: 400, y: 0, width: 1, height: 80}, 'black');
    const page = drawPage([line], {size: {width: 800, height: 80}, paperColor: 'white'});

    const image = decodeImage(imaging, encodeJpeg(page), 200);

    expect(image.width()).toBe(200);
    expect(measureRegion(image).darkest).toBeLessThan(225);
  });

  test('refuses more than 120 megapixels before it decodes them', () => {
    const jpeg = Buffer.from(encodeJpeg(drawPage([])), 'base64');
    const frameHeaderOffset = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(12_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(12_000, frameHeaderOffset + 7);

    expect(() => decodeImage(imaging, jpeg.toString('base64'))).toThrow(/too large/);
  });

  test('names HEIC as the cause', () => {
    const base64 = btoa('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

    expect(() => decodeImage(imaging, base64)).toThrow(/HEIC/);
  });

  test.each([
    ['text', btoa('not an image')],
    ['an empty file', ''],
    ['a header without a body', encodeJpeg(drawPage([])).slice(0, 40)],
  ])('rejects %s with a message for the user', (_, base64) => {
    expect(() => decodeImage(imaging, base64)).toThrow(UserError);
  });
});

describe('encodeJpeg', () => {
  test('stores none of the photo’s metadata', () => {
    const base64 = encodeJpeg(decodeImage(imaging, createOrientedJpeg(6)));

    expect(atob(base64)).not.toContain('Exif');
  });
});

describe('encodeMask', () => {
  test('is lossless', () => {
    const mask = drawPage([printRect({x: 3, y: 5, width: 7, height: 1}, '#13F07B')]);

    expect(measureMaxDifference(decodeMask(imaging, encodeMask(mask)), mask)).toBe(0);
  });
});
