import {generatePDF} from 'react-native-html-to-pdf';
import {createTaskQueue} from '../../domain/createTaskQueue';
import type {PdfFile, PdfWriter} from '../Pdf';

const A4_SIZE_IN_POINTS = {width: 595, height: 842};

/** iOS never settles the promise when the page fails to load. Android gives up after 30 s. */
export const PDF_TIMEOUT_MS = 60_000;

async function generatePdfFile(html: string): Promise<PdfFile> {
  // Without `fileName` and `directory`, both platforms write a uniquely named temporary file.
  const {filePath, numberOfPages} = await generatePDF({
    html,
    ...A4_SIZE_IN_POINTS,
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  // Despite its declared type, `numberOfPages` is a string on both platforms.
  return {path: filePath, pageCount: Number(numberOfPages)};
}

function generatePdfFileWithTimeout(html: string): Promise<PdfFile> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF did not finish within ${PDF_TIMEOUT_MS} ms.`)),
      PDF_TIMEOUT_MS,
    );
    generatePdfFile(html)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The library has one web view: Android rejects a concurrent call, and iOS drops the first. */
const enqueueTask = createTaskQueue();

export const nativePdfWriter: PdfWriter = {
  writePdf: html => enqueueTask(() => generatePdfFileWithTimeout(html)),
};
