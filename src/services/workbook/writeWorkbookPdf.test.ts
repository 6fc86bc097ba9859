import {createTestContext, type TestContext} from '../../../test/support/createTestContext';
import {createTestPhoto} from '../../../test/support/createTestPhoto';
import {buildWorkbook, buildWorkbookQuestion} from '../../../test/support/workbookBuilders';
import {decodeImage} from '../../imaging/codec';
import {getImagingContext} from '../getImagingContext';
import {createImageDirectory, getStoredImagePath} from '../storedImages';
import {writeWorkbookPdf} from './writeWorkbookPdf';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await createImageDirectory(context);
});

function storeQuestion(name: string, bytes = createTestPhoto({width: 60, height: 30})) {
  const imageUri = `images/${name}.jpg`;
  context.fileStorage.writeBytes(getStoredImagePath(context, imageUri), bytes);
  return buildWorkbookQuestion({imageUri});
}

function writePdf(questions = [storeQuestion('first')], reportProgress = jest.fn()) {
  const workbook = buildWorkbook(questions);
  return writeWorkbookPdf(context, getImagingContext(context), workbook, reportProgress);
}

function listCachedFiles() {
  return context.fileStorage.listFilePaths(context.fileStorage.cacheDirectory);
}

test('leaves one file, named after the workbook', async () => {
  await writePdf();

  expect(listCachedFiles()).toEqual([
    expect.stringMatching(/\/Biology - Midterm workbook 2026-01-14\.pdf$/),
  ]);
});

test('embeds a large image at print resolution', async () => {
  await writePdf([storeQuestion('large', createTestPhoto({width: 1200, height: 600}))]);

  const [, base64 = ''] = /base64,([^"]+)/.exec(context.script.printedHtmlDocuments[0]!) ?? [];
  expect(decodeImage(getImagingContext(context), base64).width()).toBe(88 * 12);
});

test('reports progress for each image and at the end', async () => {
  const reportProgress = jest.fn();

  await writePdf([storeQuestion('first'), storeQuestion('second')], reportProgress);

  expect(reportProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

test('names the question whose image is damaged', async () => {
  const questions = [storeQuestion('first'), storeQuestion('second', new Uint8Array(32))];

  await expect(writePdf(questions)).rejects.toThrow('The image of question 2 is damaged');
});

test.each([0, 201])('refuses %i questions', async count => {
  await expect(writePdf(Array(count).fill(buildWorkbookQuestion()))).rejects.toThrow(
    `needs 1 to 200 questions, got ${count}`,
  );
});

test('discards a PDF whose page count differs from the layout', async () => {
  const printedPath = `${context.fileStorage.cacheDirectory}/printed.pdf`;
  await context.fileStorage.writeText(printedPath, 'pdf');
  jest.spyOn(context.pdfWriter, 'writePdf').mockResolvedValue({path: printedPath, pageCount: 4});

  await expect(writePdf()).rejects.toThrow('4 pages instead of 2');

  expect(listCachedFiles()).toEqual([]);
});
