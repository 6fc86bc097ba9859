import type {Skia} from '@shopify/react-native-skia';

import {createCpuSurfaceFactory} from '../../dev/fakes/createCpuSurfaceFactory';

const GAP = 16;

/** Returns one PNG with `pngFiles` side by side. */
export function joinImages(skia: typeof Skia, pngFiles: Uint8Array[]): Uint8Array {
  const images = pngFiles.map(bytes =>
    skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes))!,
  );
  const surface = createCpuSurfaceFactory(skia).createSurface(
    images.reduce((width, image) => width + image.width() + GAP, GAP),
    Math.max(...images.map(image => image.height())) + 2 * GAP,
  );
  surface.getCanvas().clear(skia.Color('#8A94A3'));

  let x = GAP;
  for (const image of images) {
    surface.getCanvas().drawImage(image, x, GAP);
    x += image.width() + GAP;
    image.dispose();
  }

  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes();
  snapshot.dispose();
  surface.dispose();
  return bytes;
}
