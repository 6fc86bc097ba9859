import type {Locator} from 'playwright-core';

import {dragOnPhoto, openSource, photographPhysicsPaper, CHOICE_QUESTION} from './captureSteps';
import type {Phone} from './Phone';

export function getCleanCanvas(phone: Phone): Locator {
  return phone.page.getByTestId('clean-up-canvas');
}

/** Photographs a marked question and opens it in Clean. The page covers the canvas's center. */
export async function openClean(phone: Phone): Promise<void> {
  await openSource(phone);
  await photographPhysicsPaper(phone);
  await dragOnPhoto(phone, CHOICE_QUESTION);
  await phone.tapButton('Confirm');
  await getCleanCanvas(phone).locator('canvas').waitFor();
}

export function waitForMask(phone: Phone): Promise<void> {
  return phone.waitForText(/^Tinted marks/);
}

/** Counts the white pixels that the canvas shows once the pending frames are drawn. */
export async function countWhitePixels(phone: Phone): Promise<number> {
  await phone.page.evaluate(async () => {
    // Reanimated, Skia's recorder and Skia's view each take one frame.
    for (let frame = 0; frame < 6; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
  const screenshot = await getCleanCanvas(phone).screenshot();
  return phone.page.evaluate(async base64 => {
    const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const {data} = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return data.filter((value, offset) => offset % 4 === 1 && value > 250).length;
  }, screenshot.toString('base64'));
}
