import {flushSync} from 'react-dom';
import {Dimensions} from 'react-native';

/**
 * Returns the function that sets the `fontScale` of `useWindowDimensions`, which react-native-web
 * fixes at 1. Call it before the app renders, so that its listener precedes the app's.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentScale = 1;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = currentScale;
  });
  return fontScale => {
    currentScale = fontScale;
    flushSync(() => visualViewport?.dispatchEvent(new Event('resize')));
  };
}
