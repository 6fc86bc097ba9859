import assert from 'node:assert/strict';

import {getAppPath, type LaunchOptions} from '../../../dev/preview/PreviewApi';
import {launchChromium} from '../../../dev/server/launchChromium';
import {Phone, waitForLaunch} from './Phone';

export const PHONE_SIZE = {width: 390, height: 844};

export interface PhoneOptions extends LaunchOptions {
  colorScheme?: 'light' | 'dark';
  viewport?: {width: number; height: number};
  deviceScaleFactor?: number;
}

/**
 * Opens the preview at `PREVIEW_URL` in a new browser with touch input, and passes it to `run`.
 * Rejects after an uncaught page error or a request to another host, which is also blocked.
 */
export async function withPhone(
  {library, device, ...contextOptions}: PhoneOptions,
  run: (phone: Phone) => Promise<void>,
): Promise<void> {
  const baseURL = process.env.PREVIEW_URL;
  assert.ok(baseURL, 'PREVIEW_URL must hold the address of a running preview server');
  const browser = await launchChromium();
  const faults: string[] = [];

  try {
    const context = await browser.newContext({
      baseURL,
      viewport: PHONE_SIZE,
      locale: 'en-GB',
      hasTouch: true,
      isMobile: true,
      ...contextOptions,
    });
    await context.route(
      url => url.origin !== new URL(baseURL).origin,
      route => {
        faults.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    // tsx wraps named functions in `__name`, also those that `page.evaluate` sends to the page.
    await context.addInitScript('globalThis.__name = target => target');

    const page = await context.newPage();
    page.on('pageerror', error => faults.push(`Page error: ${error.stack || error.message}`));
    const phone = new Phone(page, await context.newCDPSession(page));
    await page.goto(getAppPath({library, device}), {waitUntil: 'commit'});
    await waitForLaunch(page);
    await run(phone).catch(async (error: Error) => {
      const snapshot = await page.locator('body').ariaSnapshot();
      throw new Error(`${error.message}\nThe screen showed:\n${snapshot}`, {cause: error});
    });
  } finally {
    await browser.close();
    // A fault takes precedence over the timeout that it causes.
    assert.equal(faults.length, 0, faults.join('\n'));
  }
}
