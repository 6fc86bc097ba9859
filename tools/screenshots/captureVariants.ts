import type {Page} from 'playwright-core';

import type {Variant} from './parseOptions';
import {scaleText} from './scaleText';

/** Longer than any transition of the app. */
const TRANSITION_MILLISECONDS = 400;

async function waitForRendering(page: Page) {
  await page.waitForTimeout(TRANSITION_MILLISECONDS);
  await page.evaluate(async () => {
    await Promise.allSettled(
      [...document.images]
        .filter(image => image.checkVisibility() && image.loading !== 'lazy')
        .map(image => image.decode()),
    );
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

async function applyVariant(page: Page, {viewport, colorScheme}: Variant) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
}

/** Returns a PNG for each of `variants`, and leaves the page in the first one. */
export async function captureVariants(
  page: Page,
  variants: Variant[],
  prepare?: () => Promise<unknown>,
): Promise<Buffer[]> {
  const pngFiles = [];
  for (const variant of variants) {
    await applyVariant(page, variant);
    await prepare?.();
    await waitForRendering(page);
    if (variant.textScale === 1) {
      pngFiles.push(await page.screenshot());
    } else {
      const restoreText = await scaleText(page, variant.textScale);
      await waitForRendering(page);
      pngFiles.push(await page.screenshot());
      await restoreText();
    }
  }
  await applyVariant(page, variants[0]!);
  await waitForRendering(page);
  return pngFiles;
}
