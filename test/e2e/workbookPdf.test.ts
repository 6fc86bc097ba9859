import assert from 'node:assert/strict';
import {test} from 'node:test';

import {loadNodeSkia} from '../../dev/node/createNodeAdapters';
import {printPdf} from '../../dev/server/printPdf';
import {layoutWorkbookPages} from '../../src/domain/workbook/layoutWorkbookPages';
import {
  COLUMN_WIDTH,
  FOLD_X,
  LEFT_COLUMN_X,
  RIGHT_COLUMN_X,
} from '../../src/domain/workbook/pageGeometry';
import {renderWorkbookHtml} from '../../src/domain/workbook/renderWorkbookHtml';
import type {Workbook} from '../../src/domain/workbook/workbook';
import {FORMAT_JPEG} from '../../src/imaging/skiaConstants';
import {buildWorkbook, buildWorkbookQuestion} from '../support/workbookBuilders';
import {countPdfImages, getPdfText, readPdf, removeWhitespace} from './support/readPdf';

const skiaPromise = loadNodeSkia();

async function printWorkbook(workbook: Workbook) {
  const surface = (await skiaPromise).Surface.Make(40, 20)!;
  const jpeg = surface.makeImageSnapshot().encodeToBase64(FORMAT_JPEG, 85);
  const jpegByImageUri = new Map(workbook.questions.map(({imageUri}) => [imageUri, jpeg]));
  const html = renderWorkbookHtml(workbook.title, layoutWorkbookPages(workbook), jpegByImageUri);
  return readPdf(await printPdf(html));
}

function buildWorkbookOfAnswers(answers: string[], fields?: Partial<Workbook>) {
  return buildWorkbook(
    answers.map(shortAnswer => buildWorkbookQuestion({shortAnswer})),
    fields,
  );
}

function assertContainsAll(pdfText: string, expectedTexts: string[]) {
  const missingTexts = expectedTexts.filter(text => !pdfText.includes(removeWhitespace(text)));
  assert.deepEqual(missingTexts, []);
}

test('prints each page of the layout on one A4 sheet', async () => {
  const pages = await printWorkbook(buildWorkbookOfAnswers(Array(14).fill('Osmosis')));

  assert.deepEqual(
    pages.map(({size, imageCount}) => ({...size, imageCount})),
    [6, 6, 2, 0].map(imageCount => ({width: 210, height: 297, imageCount})),
  );
});

test('prints Korean, Chinese and Japanese text', async () => {
  const answers = ['미토콘드리아', '线粒体', 'ミトコンドリアです'];
  const title = '생물 · 期中考试';

  const pages = await printWorkbook(buildWorkbookOfAnswers(answers, {title}));

  assertContainsAll(getPdfText(pages), [title, ...answers]);
});

test('prints text that looks like HTML or SQL literally', async () => {
  const answers = ['a<b', '</div><script>', '</text></svg><!--', "'; DROP TABLE", '%_ &amp; $&'];
  const title = '</title><b>Maths';

  const pages = await printWorkbook(buildWorkbookOfAnswers(answers, {title}));

  assertContainsAll(getPdfText(pages), [title, ...answers]);
});

test('prints 200 answers of 200 characters whole and within their columns', async () => {
  const fillers = ['W', 'm', 'i', 'O', '0', '@', '—', 'Ж', '한', '漢', 'the cell wall '];
  const answers = Array.from({length: 200}, (_, index) =>
    `${index}:`.padEnd(200, fillers[index % fillers.length]),
  );
  const workbook = buildWorkbookOfAnswers(answers);

  const pages = await printWorkbook(workbook);

  assert.equal(pages.length, layoutWorkbookPages(workbook).length);
  assert.equal(countPdfImages(pages), 200);
  assertContainsAll(getPdfText(pages), answers);
  const overflowingRuns = pages
    .flatMap(page => page.textRuns)
    .filter(({left, right, baseline}) => {
      const columnRight = (left < FOLD_X ? LEFT_COLUMN_X : RIGHT_COLUMN_X) + COLUMN_WIDTH;
      return right > columnRight + 0.5 || baseline > 290;
    });
  assert.deepEqual(overflowingRuns, []);
});
