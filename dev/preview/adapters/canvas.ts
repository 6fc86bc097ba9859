/** Returns the 2D context of a new canvas that is not in the document. */
export function createCanvas(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`Could not allocate a canvas of ${width} × ${height} px`);
  }
  return context;
}

/** Returns base64. `quality` is from 0 to 1. */
export function encodeJpeg(canvas: HTMLCanvasElement, quality: number): string {
  const dataUrl = canvas.toDataURL('image/jpeg', quality);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
