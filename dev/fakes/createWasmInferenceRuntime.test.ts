import {createTestAdapters} from '../../test/support/createTestAdapters';

test('returns a mask of the same size as the image', async () => {
  const pixels = new Uint8Array(64 * 32 * 4).fill(255);

  const mask = await createTestAdapters().inferenceRuntime.runCleanUpModel({
    pixels,
    width: 64,
    height: 32,
  });

  expect([mask.width, mask.height, mask.pixels.length]).toEqual([64, 32, pixels.length]);
});
