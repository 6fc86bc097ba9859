import assert from 'node:assert/strict';
import {test} from 'node:test';

import {loadNodeSkia} from '../../dev/node/createNodeAdapters';
import {countPdfImages, getPdfText, readPdf} from './support/readPdf';
import {withPhone} from './support/withPhone';
import {openWorkbookBuilder, openWorkbookView} from './support/workbookSteps';

test('Save PDF writes the previewed workbook, with the answers on its last page', () =>
  withPhone({library: 'sample'}, async phone => {
    await openWorkbookView(phone);

    const file = await phone.receiveFile(() => phone.tapButton('Save PDF'));

    const pages = await readPdf(file.buffer);
    await phone.waitForText(`10 questions · ${pages.length} pages · A4`);
    assert.match(file.name, /^Biology - Midterm workbook [\d-]{10}\.pdf$/);
    assert.equal(countPdfImages(pages), 10);
    assert.match(getPdfText(pages.slice(-1)), /Mitochondrion/);
    assert.doesNotMatch(getPdfText(pages.slice(0, -1)), /Mitochondrion/);
  }));

/** Returns the share of the pixels of `png` that are darker than mid-gray. */
async function measureInkFraction(png: Buffer) {
  const skia = await loadNodeSkia();
  const pixels = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(png))!.readPixels()!;
  const greens = pixels.filter((_, index) => index % 4 === 1);
  return greens.filter(green => green < 128).length / greens.length;
}

test('the preview draws the print of a question', () =>
  withPhone({library: 'sample', deviceScaleFactor: 3}, async phone => {
    await openWorkbookView(phone);
    const number = (await phone.page.getByTestId('workbook-page-1').getByText('01').boundingBox())!;
    const clip = {x: number.x + 20, y: number.y + number.height + 2, width: 100, height: 30};

    let inkFraction = 0;
    for (let attempt = 0; attempt < 20 && inkFraction === 0; attempt++) {
      await phone.page.waitForTimeout(250);
      inkFraction = await measureInkFraction(await phone.page.screenshot({clip}));
    }

    assert.ok(inkFraction > 0.005 && inkFraction < 0.2, `inkFraction is ${inkFraction}`);
  }));

test('dragging a handle of the filter changes the range', () =>
  withPhone({library: 'sample'}, async phone => {
    await openWorkbookBuilder(phone);

    await phone.drag(phone.page.getByTestId('correct-count-filter'), [
      {x: 0.06, y: 0.5},
      {x: 0.3, y: 0.5},
    ]);

    await phone.waitForText('2 to 7+');
  }));

test('a pinch enlarges a page', () =>
  withPhone({library: 'sample'}, async phone => {
    await openWorkbookView(phone);
    const page = phone.page.getByTestId('workbook-page-1');
    const getHeadingWidth = async () => (await page.getByText('Date').boundingBox())!.width;
    const fittedWidth = await getHeadingWidth();

    await phone.pinch(page, 2);
    await phone.getButton('Zoom out').waitFor();

    assert.ok((await getHeadingWidth()) > 1.5 * fittedWidth);
  }));

test('scrolling to the last page unmounts the first pages', () =>
  withPhone({library: 'sample'}, async phone => {
    await phone.tapButton(/^Mathematics/);
    await phone.tapButton('Workbook');
    await phone.page.getByRole('radio', {name: 'More'}).tap();
    await phone.tapButton(/^Preview/);
    await phone.page.getByTestId('workbook-page-2').waitFor();
    assert.equal(await phone.getText('Answers').count(), 0);

    await phone.page
      .getByTestId('workbook-pages')
      .evaluate(list => (list.scrollTop = list.scrollHeight));

    await phone.waitForText('Answers');
    await phone.page.getByTestId('workbook-page-2').waitFor({state: 'detached'});
  }));
