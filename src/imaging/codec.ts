import type {ImageFormat, SkImage} from '@shopify/react-native-skia';
import {UserError} from '../domain/UserError';
import {capLongEdge, getImageSize} from './imageSize';
import type {ImagingContext} from './ImagingContext';
import {getRgbaInfo} from './pixels';
import {consumeImage, resizeImage} from './renderImage';
import {FORMAT_JPEG, FORMAT_PNG} from './skiaConstants';

/** The largest texture that every supported phone can allocate. */
const MAX_PHOTO_EDGE = 4096;
const MAX_MEGAPIXELS = 120;
const JPEG_QUALITY = 85;

const HEIF_SIGNATURE = /^[^]{4}ftyp(hei|hev|mif1|msf1)/;
const HEIF_SIGNATURE_BASE64_LENGTH = 16;

/** Decodes a file to an upright, opaque image of at most `maxLongEdge` px a side. */
export function decodeImage(
  imaging: ImagingContext,
  base64: string,
  maxLongEdge = MAX_PHOTO_EDGE,
): SkImage {
  return consumeImage(openImage(imaging, base64), image => {
    const size = getImageSize(image);
    if (size.width * size.height > MAX_MEGAPIXELS * 1e6) {
      throw new UserError(
        `This image is too large. Choose one of up to ${MAX_MEGAPIXELS} megapixels.`,
      );
    }
    // Skia has read only the header so far, and would draw a corrupt body as nothing.
    if (image.readPixels(0, 0, getRgbaInfo({width: 1, height: 1})) === null) {
      throw createDecodeError(base64);
    }
    return resizeImage(imaging, image, capLongEdge(size, maxLongEdge));
  });
}

/** Returns a base64 JPEG without metadata. */
export function encodeJpeg(image: SkImage): string {
  return encodeImage(image, FORMAT_JPEG, JPEG_QUALITY);
}

/** Returns a base64 PNG: a lossless mask makes a reopened question render as it was saved. */
export function encodeMask(mask: SkImage): string {
  return encodeImage(mask, FORMAT_PNG, 100);
}

export function decodeMask(imaging: ImagingContext, base64: string): SkImage {
  return decodeImage(imaging, base64);
}

function openImage({skia}: ImagingContext, base64: string): SkImage {
  const data = skia.Data.fromBase64(base64);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (image === null) {
    throw createDecodeError(base64);
  }
  return image;
}

function createDecodeError(base64: string): UserError {
  const isHeif = HEIF_SIGNATURE.test(atob(base64.slice(0, HEIF_SIGNATURE_BASE64_LENGTH)));
  return new UserError(
    isHeif
      ? 'This photo is in HEIC format, which can’t be opened here. Take a screenshot of it, or save it as a JPEG, and choose that.'
      : 'This file is damaged or isn’t an image. Choose a JPEG, PNG or WebP photo.',
  );
}

function encodeImage(image: SkImage, format: ImageFormat, quality: number): string {
  // The native implementation returns null on failure, despite its declared type.
  const base64: string | null = image.encodeToBase64(format, quality);
  if (base64 === null) {
    throw new Error(`Cannot encode a ${image.width()}×${image.height()} image`);
  }
  return base64;
}
