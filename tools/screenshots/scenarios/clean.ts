import {createDiagonal, selectRadio} from '../../../test/e2e/support/captureSteps';
import {getCleanCanvas, openClean, waitForMask} from '../../../test/e2e/support/cleanSteps';
import type {Phone} from '../../../test/e2e/support/Phone';
import type {Capture, Scenario} from '../Scenario';

const CENTER = {x: 0.5, y: 0.5};

/** On a short phone, the settings are behind the Adjust tab. */
async function showSettings(phone: Phone) {
  await phone.page.waitForTimeout(400);
  if (await phone.page.getByRole('radio', {name: 'Adjust'}).isVisible()) {
    await selectRadio(phone, 'Adjust');
  }
}

export const scenarios: Scenario[] = [
  {
    name: 'tools',
    async run(phone: Phone, capture: Capture): Promise<void> {
      const canvas = getCleanCanvas(phone);
      await openClean(phone);
      await waitForMask(phone);
      await capture('ready');
      await phone.drag(phone.getButton('Hold to compare'), [CENTER], () => capture('compare'));
      await selectRadio(phone, 'Erase area');
      await phone.drag(canvas, createDiagonal(0.5, 0.55, 0.9, 0.75), () => capture('erase-area'));
      await selectRadio(phone, 'Restore');
      await phone.pinch(canvas, 2);
      await phone.drag(canvas, createDiagonal(0.5, 0.85, 0.8, 0.85), () =>
        capture('restore-zoomed'),
      );
    },
  },
  {
    name: 'settings',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openClean(phone);
      await waitForMask(phone);
      await showSettings(phone);
      await phone.page.getByRole('checkbox', {name: 'Remove handwriting'}).tap();
      await phone.page.getByRole('checkbox', {name: 'Keep colours'}).tap();
      await capture('keep-colours', () => showSettings(phone));
      await phone.page.getByRole('switch', {name: 'Clean background'}).tap();
      await phone.drag(getCleanCanvas(phone), createDiagonal(0.15, 0.4, 0.15, 0.7));
      await capture('cleaning-off');
    },
  },
  {
    name: 'progress',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.page.evaluate(() => {
        window.preview.adapters.inferenceRuntime.runCleanUpModel = () => new Promise(() => {});
      });
      await openClean(phone);
      await capture('finding-handwriting');
    },
  },
  {
    name: 'failure',
    device: {failsInference: true},
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openClean(phone);
      await capture('model-failed');
    },
  },
];
