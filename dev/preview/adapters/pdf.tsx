import type * as PdfJs from 'pdfjs-dist';
import {useEffect, useEffectEvent, useRef} from 'react';

import type {PdfViewer, PdfViewerProps} from '../../../src/platform/Pdf';
import type {FakeHost} from '../../fakes/createFakeAdapters';
import type {FakeFileStorage} from '../../fakes/createFakeFileStorage';
import {fetchBytes} from './blobs';
import {createCanvas} from './canvas';
import {loadScript} from './loadScript';

declare const pdfjsLib: typeof PdfJs;

const PIXELS_PER_POINT = 1.5;

async function readPdf<Result>(
  bytes: Uint8Array,
  read: (pdf: PdfJs.PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  await loadScript('/static/pdfjs/pdf.min.mjs');
  pdfjsLib.GlobalWorkerOptions.workerSrc = '/static/pdfjs/pdf.worker.min.mjs';
  // The worker detaches its input, so it gets a copy.
  const task = pdfjsLib.getDocument({data: bytes.slice()});
  return task.promise.then(read).finally(() => task.destroy());
}

async function renderPages(pdf: PdfJs.PDFDocumentProxy): Promise<HTMLCanvasElement[]> {
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: PIXELS_PER_POINT});
    const {canvas} = createCanvas(viewport.width, viewport.height);
    await page.render({canvas, viewport}).promise;
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    canvases.push(canvas);
  }
  return canvases;
}

/** Prints in Chromium, through the preview server. */
export const printPdf: FakeHost['printPdf'] = async html => {
  const bytes = await fetchBytes('/pdf', {method: 'PUT', body: html});
  return {bytes, pageCount: await readPdf(bytes, async pdf => pdf.numPages)};
};

export function createPdfViewer(fileStorage: FakeFileStorage): PdfViewer {
  const renderFile = async (path: string) => readPdf(fileStorage.readBytes(path), renderPages);

  return function BrowserPdfViewer({path, backgroundColor, onLoad, onError}: PdfViewerProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const handleError = useEffectEvent(onError);
    const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
      containerRef.current?.replaceChildren(...canvases);
      onLoad(canvases.length);
    });

    useEffect(() => {
      let isCurrent = true;
      renderFile(path).then(
        canvases => isCurrent && showPages(canvases),
        error => isCurrent && handleError(error),
      );
      return () => {
        isCurrent = false;
      };
    }, [path]);

    return <div ref={containerRef} style={{flex: '1 1 0', overflowY: 'auto', backgroundColor}} />;
  };
}
