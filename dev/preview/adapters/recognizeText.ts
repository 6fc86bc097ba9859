import type * as TesseractModule from 'tesseract.js';

import {createBlob} from './blobs';
import {loadScript} from './loadScript';

declare const Tesseract: typeof TesseractModule;

let workerPromise: Promise<TesseractModule.Worker> | undefined;

async function createWorker() {
  await loadScript('/static/tesseract/tesseract.min.js');
  // Each path defaults to a CDN.
  return Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    workerPath: '/static/tesseract/worker.min.js',
    corePath: '/static/tesseract-core',
    langPath: '/static/tesseract-data',
    cacheMethod: 'none',
    // Without a handler, a failed job throws globally as well as rejecting.
    errorHandler: () => undefined,
  });
}

/** Recognizes English only, whichever script the app asks for. */
export async function recognizeText(image: Uint8Array): Promise<string> {
  workerPromise ??= createWorker();
  const {data} = await (await workerPromise).recognize(createBlob(image));
  return data.text;
}
