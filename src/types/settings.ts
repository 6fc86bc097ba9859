import type {Timestamp} from './entities';
import type {CleanUpSettings} from './imageEdits';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const RECOGNITION_SCRIPTS = ['latin', 'korean', 'chinese', 'japanese'] as const;
export type RecognitionScript = (typeof RECOGNITION_SCRIPTS)[number];

export const NOTE_SORT_ORDERS = ['recent', 'name', 'mostToReview'] as const;
export type NoteSortOrder = (typeof NOTE_SORT_ORDERS)[number];

export interface Settings {
  appearance: Appearance;
  /** Null follows the phone's locale. */
  recognitionScript: RecognitionScript | null;
  noteSortOrder: NoteSortOrder;
  /** Null until the first question is saved. */
  lastCleanUpSettings: CleanUpSettings | null;
  lastBackupAt: Timestamp | null;
}
