import {decodeBase64} from '../../fakes/base64';
import type {FileChooser} from '../../fakes/createFakePickers';
import {readBytes} from './blobs';
import {createCanvas, encodeJpeg} from './canvas';
import {showCamera} from './showCamera';

/** The limit and quality that the phone's picker applies. */
const MAX_PHOTO_SIDE = 4096;
const PHOTO_QUALITY = 0.9;

function showFileInput(accept: string, selectionLimit: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept, multiple: selectionLimit > 1, hidden: true});
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, selectionLimit));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** A small or undecodable file passes through unchanged, so that the app meets its real bytes. */
async function readScaledPhoto(file: File): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  const scale = bitmap ? MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height) : 1;
  if (!bitmap || scale >= 1) {
    return readBytes(file);
  }
  const context = createCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, context.canvas.width, context.canvas.height);
  return decodeBase64(encodeJpeg(context.canvas, PHOTO_QUALITY));
}

export const chooseFiles: FileChooser = async (source, selectionLimit) => {
  switch (source) {
    case 'camera': {
      const photo = await showCamera();
      return photo ? [decodeBase64(encodeJpeg(photo, PHOTO_QUALITY))] : [];
    }
    case 'gallery':
      return Promise.all((await showFileInput('image/*', selectionLimit)).map(readScaledPhoto));
    case 'zip':
      return Promise.all((await showFileInput('.zip', selectionLimit)).map(readBytes));
  }
};
