import type {Size} from '../../../src/types/geometry';

const MILLIMETERS_PER_POINT = 25.4 / 72;

/** A run of text. Positions are in millimeters from the page's top left corner. */
export interface PdfTextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
}

export interface PdfPage {
  /** In whole millimeters. */
  size: Size;
  imageCount: number;
  textRuns: PdfTextRun[];
}

export async function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const {getDocument, OPS} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({data: new Uint8Array(bytes)});
  const pdf = await task.promise;
  const pages: PdfPage[] = [];

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: MILLIMETERS_PER_POINT});
    const {fnArray} = await page.getOperatorList();
    const {items} = await page.getTextContent({disableNormalization: true});
    pages.push({
      size: {width: Math.round(viewport.width), height: Math.round(viewport.height)},
      imageCount: fnArray.filter(operator => operator === OPS.paintImageXObject).length,
      textRuns: items
        .filter(item => 'str' in item)
        .filter(item => item.str.trim() !== '')
        .map(({str, transform, width}) => {
          const [left, baseline] = viewport.convertToViewportPoint(transform[4], transform[5]);
          return {text: str, left, right: left + width * MILLIMETERS_PER_POINT, baseline};
        }),
    });
    page.cleanup();
  }
  await task.destroy();
  return pages;
}

export function countPdfImages(pages: PdfPage[]): number {
  return pages.reduce((sum, page) => sum + page.imageCount, 0);
}

/** Returns the text of `pages` without whitespace, which a PDF does not store reliably. */
export function getPdfText(pages: PdfPage[]): string {
  const runs = pages.flatMap(page => page.textRuns);
  return removeWhitespace(runs.map(run => run.text).join(''));
}

export function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}
