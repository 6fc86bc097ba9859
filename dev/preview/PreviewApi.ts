import type {FakeAdapters} from '../fakes/createFakeAdapters';
import type {DeviceState} from '../fakes/DeviceState';

/** Applied once before the app launches, from the `launch` query parameter of `/app`. */
export interface LaunchOptions {
  /** Erases everything first. Omitted, the stored library stays. */
  library?: 'empty' | 'sample';
  device?: Partial<DeviceState>;
}

/** What the controls and Playwright drive. The app's window has it as `preview`. */
export interface PreviewApi {
  adapters: FakeAdapters;
  /** Changes the device as if the user had left the app to do it, and then returned. */
  updateDevice(changes: Partial<DeviceState>): void;
  /** Changes only the value that the app reads. It enlarges no text. */
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}

export function getAppPath(options: LaunchOptions): string {
  return `/app?${new URLSearchParams({launch: JSON.stringify(options)})}`;
}
