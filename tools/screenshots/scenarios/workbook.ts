import type {Phone} from '../../../test/e2e/support/Phone';
import {openWorkbookBuilder, openWorkbookView} from '../../../test/e2e/support/workbookSteps';
import type {Capture, Scenario} from '../Scenario';

/** Images load one at a time, and a canvas has no element to wait for. */
const PAGE_DRAWING_MILLISECONDS = 3000;

function waitForPages(phone: Phone) {
  return phone.page.waitForTimeout(PAGE_DRAWING_MILLISECONDS);
}

function scrollToLastPage(phone: Phone) {
  return phone.page
    .getByTestId('workbook-pages')
    .evaluate(list => (list.scrollTop = list.scrollHeight));
}

/** Changes the database behind the app, which reloads on its return to the foreground. */
async function executeSql(phone: Phone, sql: string) {
  await phone.page.evaluate(async statement => {
    const connection = await window.preview.adapters.database.open();
    await connection.execute(statement);
  }, sql);
  await phone.updateDevice({});
}

const COPY_QUESTIONS_SQL = `
  WITH RECURSIVE copies (copyIndex) AS (SELECT 1 UNION SELECT copyIndex + 1 FROM copies LIMIT 20)
  INSERT INTO questions (id, noteId, type, createdAt, shortAnswer, imageUri, originalUri,
    thumbnailUri, imageWidth, imageHeight, searchText, imageEdits)
  SELECT id || copyIndex, noteId, 'short', createdAt + copyIndex, 'Copy', imageUri, originalUri,
    thumbnailUri, imageWidth, imageHeight, searchText, imageEdits
  FROM questions, copies`;

export const scenarios: Scenario[] = [
  {
    name: 'builder',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openWorkbookBuilder(phone);
      await phone.tapButton('3 correct');
      await phone.page.getByRole('checkbox', {name: /^Question 2,/}).tap();
      await capture('builder');

      const selectAll = phone.page.getByRole('checkbox', {name: 'Select all'});
      await selectAll.tap();
      await selectAll.tap();
      await capture('builder-none-selected');

      await phone.tapButton('Back');
      await phone.tapButton('Back');
      await phone.tapText('Genetics quiz');
      await phone.tapButton('Make Workbook');
      await phone.tapButton('3 correct');
      await capture('builder-no-match');
    },
  },
  {
    name: 'limits',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openWorkbookBuilder(phone);
      await executeSql(phone, COPY_QUESTIONS_SQL);
      await phone.getButton('Keep the first 200').waitFor();
      await capture('builder-over-limit');

      await executeSql(phone, 'DELETE FROM questions');
      await phone.waitForText('Nothing to print yet');
      await capture('builder-empty');
    },
  },
  {
    name: 'view',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openWorkbookView(phone);
      await waitForPages(phone);
      await capture('view');

      await phone.pinch(phone.page.getByTestId('workbook-page-1'), 2.2);
      await capture('view-zoomed');

      await phone.tapButton('Zoom out');
      await capture('view-answers', () => scrollToLastPage(phone).then(() => waitForPages(phone)));
    },
  },
  {
    name: 'export',
    library: 'sample',
    device: {failsPdfWriting: true, hasMailApp: false},
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openWorkbookView(phone);
      await phone.tapButton('Save PDF');
      await phone.getButton('Try again').waitFor();
      await capture('export-failed');

      await phone.updateDevice({failsPdfWriting: false});
      await phone.tapButton('Try again');
      await phone.waitForText('Saved to Downloads');
      await capture('export-saved');

      await phone.tapButton('Open PDF');
      await phone.waitForText(/^\d+ pages · /);
      await capture('saved-pdf');

      await phone.tapButton('Back');
      await capture('export-no-mail-app', () => phone.tapButton('E-mail'));

      await phone.tapButton('Save PDF');
      await phone.waitForText('Saved to Downloads');
      await phone.page.evaluate(() => {
        const {fileStorage} = window.preview.adapters;
        return fileStorage.deletePath(`${fileStorage.cacheDirectory}/temporary`);
      });
      await phone.tapButton('Open PDF');
      await phone.waitForText('Couldn’t open the PDF');
      await capture('saved-pdf-failed');
    },
  },
  {
    name: 'progress',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openWorkbookView(phone);
      await phone.page.evaluate(() => {
        window.preview.adapters.pdfWriter.writePdf = () => new Promise(() => {});
      });
      await phone.tapButton('Save PDF');
      await phone.waitForText(/^80%/);
      await capture('export-progress');
    },
  },
  {
    name: 'missing-image',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openWorkbookBuilder(phone);
      await phone.page.evaluate(() => {
        const {fileStorage} = window.preview.adapters;
        return fileStorage.deletePath(`${fileStorage.dataDirectory}/images`);
      });
      await phone.tapButton(/^Preview/);
      await phone.waitForText('Image missing or damaged');
      await capture('view-missing-image');

      await phone.tapButton('Save PDF');
      await phone.getButton('OK').waitFor();
      await capture('export-missing-image');
    },
  },
];
