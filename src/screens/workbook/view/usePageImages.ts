import {createPicture, type SkImage, type SkPicture} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';

import {useServiceContext} from '../../../context/ServiceProvider';
import {
  getImageElements,
  type ImageElement,
  type WorkbookPage,
} from '../../../domain/workbook/pageElements';
import {consumeImage, drawScaledImage} from '../../../imaging/renderImage';
import {getImagingContext} from '../../../services/getImagingContext';
import {loadPrintImage} from '../../../services/workbook/loadPrintImage';
import type {Frame} from '../../../types/geometry';

/** About 800 px across a column, so a full page holds at most 15 MB of pixels. */
const PIXELS_PER_MILLIMETER = 9;

interface PageImages {
  /** Each draws one image at its position on the page, in millimeters. */
  pictures: SkPicture[];
  failedImages: ImageElement[];
}

/** Loads the images of `page` one at a time, and disposes of them when the page unmounts. */
export function usePageImages(page: WorkbookPage): PageImages {
  const context = useServiceContext();
  const [pageImages, setPageImages] = useState<PageImages>({pictures: [], failedImages: []});

  useEffect(() => {
    const imaging = getImagingContext(context);
    const pictures: SkPicture[] = [];
    const failedImages: ImageElement[] = [];
    let isMounted = true;

    async function loadImages() {
      for (const element of getImageElements(page)) {
        const image = await loadPrintImage(context, imaging, element, PIXELS_PER_MILLIMETER).catch(
          () => null,
        );
        if (!isMounted) {
          image?.dispose();
          return;
        }
        if (image === null) {
          failedImages.push(element);
        } else {
          pictures.push(consumeImage(image, () => recordImage(image, element.frame)));
        }
        setPageImages({pictures: [...pictures], failedImages: [...failedImages]});
      }
    }

    void loadImages();
    return () => {
      isMounted = false;
      // The canvas may still have a frame queued that draws them.
      requestAnimationFrame(() => pictures.forEach(picture => picture.dispose()));
    };
  }, [context, page]);

  return pageImages;
}

/** Skia's `Image` component draws without mipmaps, and small print aliases without them. */
function recordImage(image: SkImage, frame: Frame): SkPicture {
  return createPicture(canvas => {
    canvas.translate(frame.x, frame.y);
    drawScaledImage(canvas, image, frame);
  });
}
