import {ImageFormat, Skia} from '@shopify/react-native-skia';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {createCpuSurfaceFactory} from '../../dev/fakes/createCpuSurfaceFactory';

const FONT_PATH = path.join(__dirname, '../../assets/fonts/Inter-Regular.ttf');

/** Returns a JPEG of dark printed `lines` on tinted paper. */
export function createTestPhoto({
  width = 320,
  height = 240,
  lines = ['1. What is 6 × 7?'],
} = {}): Uint8Array {
  const fontData = Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH)));
  const fontSize = width / 18;
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(fontData) ?? undefined, fontSize);
  const surface = createCpuSurfaceFactory(Skia).createSurface(width, height);
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('#26241F'));

  canvas.clear(Skia.Color('#D9D2BF'));
  lines.forEach((line, index) => {
    canvas.drawText(line, width / 8, height / 4 + index * fontSize * 1.6, paint, font);
  });

  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat.JPEG, 90);
  image.dispose();
  surface.dispose();
  return bytes;
}
