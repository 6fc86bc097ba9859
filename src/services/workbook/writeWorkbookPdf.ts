import {choosePrintResolution} from '../../domain/workbook/choosePrintResolution';
import {createWorkbookFileName} from '../../domain/workbook/createWorkbookFileName';
import {layoutWorkbookPages} from '../../domain/workbook/layoutWorkbookPages';
import {getImageElements} from '../../domain/workbook/pageElements';
import {renderWorkbookHtml} from '../../domain/workbook/renderWorkbookHtml';
import {MAX_WORKBOOK_QUESTION_COUNT, type Workbook} from '../../domain/workbook/workbook';
import {encodeJpeg} from '../../imaging/codec';
import type {ImagingContext} from '../../imaging/ImagingContext';
import {consumeImage} from '../../imaging/renderImage';
import type {SharedFile} from '../../platform/ShareService';
import type {ServiceContext} from '../ServiceContext';
import {createTemporaryDirectory} from '../temporaryFiles';
import {loadPrintImage} from './loadPrintImage';

/** The share of the progress that the images take. Printing reports none of its own. */
const IMAGE_PROGRESS_FRACTION = 0.8;

export interface WorkbookPdf extends SharedFile {
  fileName: string;
}

/** Prints `workbook` to a file that lasts until the next launch. `reportProgress` gets 0 to 1. */
export async function writeWorkbookPdf(
  context: ServiceContext,
  imaging: ImagingContext,
  workbook: Workbook,
  reportProgress: (fraction: number) => void,
): Promise<WorkbookPdf> {
  const {fileStorage, pdfWriter, clock} = context;
  const questionCount = workbook.questions.length;
  if (questionCount < 1 || questionCount > MAX_WORKBOOK_QUESTION_COUNT) {
    throw new RangeError(
      `A workbook needs 1 to ${MAX_WORKBOOK_QUESTION_COUNT} questions, got ${questionCount}.`,
    );
  }

  const pages = layoutWorkbookPages(workbook);
  const imageElements = pages.flatMap(getImageElements);
  const pixelsPerMillimeter = choosePrintResolution(imageElements.map(({frame}) => frame));
  const jpegByImageUri = new Map<string, string>();
  for (const element of imageElements) {
    const image = await loadPrintImage(context, imaging, element, pixelsPerMillimeter);
    jpegByImageUri.set(element.imageUri, consumeImage(image, encodeJpeg));
    reportProgress((element.questionNumber / questionCount) * IMAGE_PROGRESS_FRACTION);
  }

  const printed = await pdfWriter.writePdf(
    renderWorkbookHtml(workbook.title, pages, jpegByImageUri),
  );
  try {
    // Any other count means that the web view split or dropped a page.
    if (printed.pageCount !== pages.length) {
      throw new Error(`The PDF has ${printed.pageCount} pages instead of ${pages.length}`);
    }
    const fileName = createWorkbookFileName(workbook.title, clock.getTime());
    const path = `${await createTemporaryDirectory(context)}/${fileName}`;
    await fileStorage.moveFile(printed.path, path);
    reportProgress(1);
    return {path, fileName, mimeType: 'application/pdf'};
  } finally {
    await fileStorage.deletePath(printed.path);
  }
}
