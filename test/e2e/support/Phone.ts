import {readFile} from 'node:fs/promises';
import type {CDPSession, FileChooser, Locator, Page} from 'playwright-core';

import type {DeviceState} from '../../../dev/fakes/DeviceState';
import type {Point} from '../../../src/types/geometry';
import {getPagePoints, performGesture} from './touch';

const LAUNCH_TIMEOUT_MILLISECONDS = 180_000;
const LONG_PRESS_MILLISECONDS = 800;
const DOUBLE_TAP_GAP_MILLISECONDS = 80;
/** `pauseAt` refuses a time that has passed by when the page receives it. */
const PAUSE_LEAD_MILLISECONDS = 60_000;
const CENTER: Point = {x: 0.5, y: 0.5};

type Name = string | RegExp;

/** Drives the app in one page as a finger would. A string name must match exactly. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Ignores the hidden screens that stay mounted below the top one. */
  getText(text: Name): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  /** Taps the last match, which is the topmost when a sheet repeats a name of its screen. */
  tapButton(name: Name): Promise<void> {
    return this.getButton(name).last().tap();
  }

  /**
   * Taps the button's position twice, whatever the first tap puts there. The page's timers are
   * paused meanwhile, so that a slow machine does not lengthen the interval.
   */
  async doubleTapButton(name: Name): Promise<void> {
    const button = this.getButton(name).last();
    await button.tap({trial: true});
    const path = await getPagePoints(button, [CENTER]);
    await this.page.clock.install({time: Date.now()});
    await this.page.clock.pauseAt(Date.now() + PAUSE_LEAD_MILLISECONDS);
    await performGesture(this.session, [path]);
    await this.page.waitForTimeout(DOUBLE_TAP_GAP_MILLISECONDS);
    await performGesture(this.session, [path]);
    await this.page.clock.resume();
  }

  tapText(text: Name): Promise<void> {
    return this.getText(text).last().tap();
  }

  fillField(name: Name, text: string): Promise<void> {
    return this.page.getByRole('textbox', {name, exact: true}).last().fill(text);
  }

  waitForText(text: Name): Promise<void> {
    return this.getText(text).first().waitFor();
  }

  /** `path` is in fractions (0–1) of `target`. `beforeRelease` runs with the finger still down. */
  async drag(
    target: Locator,
    path: Point[],
    beforeRelease?: () => Promise<unknown>,
  ): Promise<void> {
    await performGesture(this.session, [await getPagePoints(target, path)], beforeRelease);
  }

  longPress(target: Locator): Promise<void> {
    return this.drag(target, [CENTER], () => this.page.waitForTimeout(LONG_PRESS_MILLISECONDS));
  }

  /** Multiplies the distance between two fingers around the center of `target` by `scale`. */
  async pinch(target: Locator, scale: number): Promise<void> {
    const startRadius = 0.35 / Math.max(scale, 1);
    const paths = [-1, 1].map(direction =>
      getPagePoints(
        target,
        [startRadius, startRadius * scale].map(radius => ({x: 0.5 + direction * radius, y: 0.5})),
      ),
    );
    await performGesture(this.session, await Promise.all(paths));
  }

  /** Answers the gallery or ZIP picker that `openPicker` opens. */
  async pickFiles(
    openPicker: () => Promise<unknown>,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(files);
  }

  /** Returns the file that `share` shares, saves or attaches to an email. */
  async receiveFile(share: () => Promise<unknown>): Promise<{name: string; buffer: Buffer}> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), share()]);
    return {name: download.suggestedFilename(), buffer: await readFile(await download.path())};
  }

  /** Changes the device, and then returns the app to the foreground. */
  updateDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(values => window.preview.updateDevice(values), changes);
  }

  /** Sets the running clock, and then returns the app to the foreground. */
  setTime(time: Date): Promise<void> {
    return this.updateDevice({clockOffsetMilliseconds: time.getTime() - Date.now()});
  }

  pressReminder(): Promise<void> {
    return this.page.evaluate(() => window.preview.adapters.reminderScheduler.pressReminder());
  }

  /** Ends the app and launches it again on the same storage. */
  async restart(): Promise<void> {
    await this.page.reload();
    await waitForLaunch(this.page);
  }
}

/** Rejects at once on a page error, such as a bundle that does not build. */
export function waitForLaunch(page: Page): Promise<void> {
  return new Promise((resolve, reject) => {
    page.once('pageerror', reject);
    // react-native-web gives every Text a `dir` attribute.
    page
      .locator('#root [dir]')
      .first()
      .waitFor({timeout: LAUNCH_TIMEOUT_MILLISECONDS})
      .then(resolve, reject);
  });
}
