import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';

import {useServiceContext} from '../../../context/ServiceProvider';
import {
  getImageElements,
  type ImageElement,
  type WorkbookPage,
} from '../../../domain/workbook/pageElements';
import {getImagingContext} from '../../../services/getImagingContext';
import {loadPrintImage} from '../../../services/workbook/loadPrintImage';

/** About 800 px across a column, so a full page holds at most 15 MB of pixels. */
const PIXELS_PER_MILLIMETER = 9;

interface PageImages {
  imageByUri: ReadonlyMap<string, SkImage>;
  failedImages: ImageElement[];
}

/** Loads the images of `page` one at a time, and disposes of them when the page unmounts. */
export function usePageImages(page: WorkbookPage): PageImages {
  const context = useServiceContext();
  const [pageImages, setPageImages] = useState<PageImages>({
    imageByUri: new Map(),
    failedImages: [],
  });

  useEffect(() => {
    const imaging = getImagingContext(context);
    const imageByUri = new Map<string, SkImage>();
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
          imageByUri.set(element.imageUri, image);
        }
        setPageImages({imageByUri: new Map(imageByUri), failedImages: [...failedImages]});
      }
    }

    void loadImages();
    return () => {
      isMounted = false;
      imageByUri.forEach(image => image.dispose());
    };
  }, [context, page]);

  return pageImages;
}
