import {createPicture, type SkImage, type SkPicture} from '@shopify/react-native-skia';
import {useEffect, useMemo} from 'react';

import {drawScaledImage} from '../../../imaging/renderImage';

/**
 * Records `photo` stretched over the unit square. Skia's `Image` component would ignore mipmaps,
 * and small print then aliases when a 4096 px photo fits the screen.
 */
export function usePhotoPicture(photo: SkImage): SkPicture {
  const picture = useMemo(
    () => createPicture(canvas => drawScaledImage(canvas, photo, {width: 1, height: 1})),
    [photo],
  );
  useEffect(() => () => picture.dispose(), [picture]);
  return picture;
}
