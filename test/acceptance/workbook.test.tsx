import {screen, waitFor} from '@testing-library/react-native';

import {createTestContext, type TestContext} from '../support/createTestContext';
import {createTestPhoto} from '../support/createTestPhoto';
import {addNote, addQuestion} from '../support/libraryBuilders';
import {openMidterm, pressButton, pressButtonsAtOnce, pressControl} from '../support/userActions';

const FILE_NAME = 'Biology - Midterm workbook 2026-01-14.pdf';

/** Each question's answer names its correct count, as in "Answer at 3". */
async function createLibrary(correctCounts: number[]) {
  const context = await createTestContext();
  const noteId = await addNote(context);
  const imageBase64 = Buffer.from(createTestPhoto({width: 60, height: 30})).toString('base64');
  for (const correctCount of correctCounts) {
    const answer = `Answer at ${correctCount}`;
    await addQuestion(context, noteId, {answer, correctCount, image: {imageBase64}});
  }
  return context;
}

async function openBuilder(correctCounts = [7, 3, 0]) {
  const context = await createLibrary(correctCounts);
  await openMidterm(context);
  await pressButton('Make Workbook');
  await screen.findByText('Select all');
  return context;
}

async function openPreview() {
  const context = await openBuilder();
  await pressButton(/^Preview/);
  await screen.findByRole('button', {name: 'Save PDF'});
  return context;
}

async function savePdf() {
  await pressButton('Save PDF');
  await screen.findByText('Saved to Downloads');
}

function getPrintedAnswers({script}: TestContext) {
  return script.printedHtmlDocuments.at(-1)?.match(/Answer at \d+/g);
}

describe('builder', () => {
  test('the filter 0 to 3 previews two of the counts 0, 3 and 7, and saves them', async () => {
    const context = await openBuilder([7, 3, 0]);

    await pressButton('3 correct');
    await pressButton('Preview 2 questions');
    await screen.findByText('2 questions · 2 pages · A4');
    await savePdf();

    expect(context.shareService.shares).toMatchObject([
      {method: 'saveFile', fileName: FILE_NAME, mimeType: 'application/pdf'},
    ]);
    expect(getPrintedAnswers(context)).toEqual(['Answer at 0', 'Answer at 3']);
  });

  test('only questions that are both visible and checked print', async () => {
    const context = await openBuilder([7, 3, 0]);

    await pressControl('checkbox', 'Question 1, 0 correct');
    await pressButton('3 correct');
    await pressButton('Preview 1 question');
    await savePdf();

    expect(getPrintedAnswers(context)).toEqual(['Answer at 3']);
  });

  test('Preview is disabled when nothing is selected', async () => {
    await openBuilder();

    await pressControl('checkbox', 'Select all');

    expect(screen.getByRole('button', {name: 'Preview'})).toBeDisabled();
  });

  test('Select all checks the rest of a partial selection', async () => {
    await openBuilder();
    await pressControl('checkbox', /^Question 1,/);

    await pressControl('checkbox', 'Select all');

    expect(screen.getByText('3 of 3 selected')).toBeOnTheScreen();
  });

  test('a range without questions offers to show them all', async () => {
    await openBuilder([7]);
    await pressButton('3 correct');

    await pressButton('Show all questions');

    expect(screen.getByRole('button', {name: 'Preview 1 question'})).toBeEnabled();
  });

  test('more working space takes more pages', async () => {
    await openBuilder([0, 1, 2, 3, 4]);

    await pressControl('radio', 'More');
    await pressButton(/^Preview/);

    expect(await screen.findByText('5 questions · 3 pages · A4')).toBeOnTheScreen();
  });

  test('201 questions disable Preview, with the reason, until they are cut to 200', async () => {
    await openBuilder(Array(201).fill(0));

    expect(screen.getByRole('button', {name: 'Preview 201 questions'})).toBeDisabled();
    expect(screen.getByText('A workbook holds up to 200 questions.')).toBeOnTheScreen();

    await pressButton('Keep the first 200');

    expect(screen.getByRole('button', {name: 'Preview 200 questions'})).toBeEnabled();
  });
});

describe('export', () => {
  test('E-mail opens the composer with the PDF attached', async () => {
    const {shareService} = await openPreview();

    await pressButton('E-mail');

    const email = {subject: 'Biology · Midterm workbook'};
    await waitFor(() =>
      expect(shareService.shares).toMatchObject([
        {method: 'composeEmail', fileName: FILE_NAME, email},
      ]),
    );
  });

  test('without a mail app, E-mail shows a toast and opens the share sheet', async () => {
    const {device, shareService} = await openPreview();
    device.hasMailApp = false;

    await pressButton('E-mail');

    expect(await screen.findByText(/^No mail app/)).toBeOnTheScreen();
    expect(shareService.shares).toMatchObject([{method: 'shareFile', fileName: FILE_NAME}]);
  });

  test('a saved PDF opens in the viewer', async () => {
    await openPreview();
    await savePdf();

    await pressButton('Open PDF');

    expect(await screen.findByText(`2 pages · ${FILE_NAME}`)).toBeOnTheScreen();
  });

  test('a cancelled save shows no dialog', async () => {
    const {shareService} = await openPreview();
    const saveFile = jest.spyOn(shareService, 'saveFile').mockResolvedValue('cancelled');

    await pressButton('Save PDF');

    await waitFor(() => expect(saveFile).toHaveBeenCalled());
    expect(screen.queryByText(/saved|Couldn’t/i)).toBeNull();
  });

  test('a failed export can be retried', async () => {
    const {device} = await openPreview();
    device.failsPdfWriting = true;
    await pressButton('Save PDF');
    await screen.findByText('Couldn’t export the workbook');

    device.failsPdfWriting = false;
    await pressButton('Try again');

    expect(await screen.findByText('Saved to Downloads')).toBeOnTheScreen();
  });

  test('a second tap during an export does nothing', async () => {
    const {shareService} = await openPreview();

    await pressButtonsAtOnce('Save PDF', 'Save PDF');
    await screen.findByText('Saved to Downloads');

    expect(shareService.shares).toHaveLength(1);
  });

  test('E-mail after Save PDF reuses the file', async () => {
    const {script, shareService} = await openPreview();
    await savePdf();
    await pressButton('Done');

    await pressButton('E-mail');

    await waitFor(() => expect(shareService.shares).toHaveLength(2));
    expect(script.printedHtmlDocuments).toHaveLength(1);
  });

  test('a missing image is marked on its page and named on export', async () => {
    const {fileStorage} = await openBuilder([0]);
    await fileStorage.deletePath(`${fileStorage.dataDirectory}/images`);

    await pressButton(/^Preview/);
    await screen.findByText('Image missing or damaged');
    await pressButton('Save PDF');

    expect(await screen.findByText(/^The image of question 1 is missing/)).toBeOnTheScreen();
  });
});
