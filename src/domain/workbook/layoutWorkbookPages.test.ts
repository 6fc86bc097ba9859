import {
  buildChoiceQuestion,
  buildWorkbook,
  buildWorkbookQuestion,
} from '../../../test/support/workbookBuilders';
import {layoutWorkbookPages} from './layoutWorkbookPages';
import {getImageElements, type WorkbookPage} from './pageElements';
import {COLUMN_WIDTH, FOLD_X} from './pageGeometry';

function buildQuestions(count: number) {
  return Array.from({length: count}, () => buildWorkbookQuestion());
}

function getTexts(page: WorkbookPage | undefined) {
  return page?.elements.flatMap(element => (element.kind === 'text' ? element.text : []));
}

test('the left column fills before the right', () => {
  const [page] = layoutWorkbookPages(buildWorkbook(buildQuestions(5)));

  const sides = getImageElements(page!).map(({frame}) => (frame.x < FOLD_X ? 'left' : 'right'));
  expect(sides).toEqual(['left', 'left', 'left', 'right', 'right']);
});

test('a question is scaled to the column width', () => {
  const [page] = layoutWorkbookPages(buildWorkbook(buildQuestions(1)));

  expect(getImageElements(page!)[0]?.frame.width).toBeCloseTo(COLUMN_WIDTH);
});

test.each([
  ['none', 8],
  ['some', 6],
  ['more', 4],
] as const)('the working space "%s" puts %i questions on a page', (workingSpace, expectedCount) => {
  const [page] = layoutWorkbookPages(buildWorkbook(buildQuestions(12), {workingSpace}));

  expect(getImageElements(page!)).toHaveLength(expectedCount);
});

test('answers start on a new page', () => {
  const pages = layoutWorkbookPages(buildWorkbook(buildQuestions(1)));

  expect(pages.map(({kind}) => kind)).toEqual(['questions', 'answers']);
  expect(getTexts(pages[1])).toEqual(expect.arrayContaining(['Answers', '01', 'Mitochondria']));
});

test('every page has the title and its page number', () => {
  const pages = layoutWorkbookPages(buildWorkbook(buildQuestions(7)));

  expect(pages.map(getTexts)).toEqual(
    ['1 / 3', '2 / 3', '3 / 3'].map(text => expect.arrayContaining(['Biology · Midterm', text])),
  );
});

test('a multiple-choice answer is the number and label of the correct option', () => {
  const question = buildChoiceQuestion(['Ribosome', 'Nucleus', 'Lysosome'], 1);

  const texts = getTexts(layoutWorkbookPages(buildWorkbook([question]))[1]);

  expect(texts?.join('|')).toContain('|01|2|Nucleus|');
});

test('a correct option with a blank label prints as its number', () => {
  const question = buildChoiceQuestion(['Ribosome', 'Nucleus', ''], 2);

  const texts = getTexts(layoutWorkbookPages(buildWorkbook([question]))[1]);

  expect(texts?.join('|')).toContain('|01|3|Question 1|');
});

test('a long title continues on a second line', () => {
  const title = 'Organic chemistry · Reactions of aldehydes, ketones and carboxylic acids';

  const [page] = layoutWorkbookPages(buildWorkbook(buildQuestions(1), {title}));

  expect(getTexts(page)?.slice(0, 2).join(' ')).toBe(title);
});
