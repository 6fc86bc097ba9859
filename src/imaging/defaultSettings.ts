import type {CleanUpSettings} from '../types/imageEdits';

export const DEFAULT_CLEAN_UP_SETTINGS: CleanUpSettings = {
  cleansBackground: true,
  threshold: 0.5,
  removesHandwriting: true,
  keepsColors: false,
};
