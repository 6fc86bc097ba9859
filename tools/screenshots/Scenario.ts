import type {LaunchOptions} from '../../dev/preview/PreviewApi';
import type {Phone} from '../../test/e2e/support/Phone';

/**
 * Saves the current screen in every theme and size. `prepare` runs before each variant, for a
 * state that expires, such as a toast.
 */
export type Capture = (stateName: string, prepare?: () => Promise<unknown>) => Promise<void>;

/** One launch of the app. Each file in scenarios/ exports an array of these as `scenarios`. */
export interface Scenario extends LaunchOptions {
  name: string;
  run(phone: Phone, capture: Capture): Promise<void>;
}
