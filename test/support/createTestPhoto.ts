import {decodeBase64} from '../../dev/fakes/base64';
import {encodeJpeg} from '../../src/imaging/codec';
import {consumeImage} from '../../src/imaging/renderImage';
import {drawPage, printText} from './drawPage';

/** Returns a JPEG of one printed line on tinted paper. */
export function createTestPhoto({width = 320, height = 240} = {}): Uint8Array {
  const page = drawPage([printText('1. What is 6 × 7?', width / 8, height / 4)], {
    size: {width, height},
  });
  return decodeBase64(consumeImage(page, encodeJpeg));
}
