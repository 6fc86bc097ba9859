import {cleanPage} from '../../test/support/cleanPage';
import {
  drawPage,
  printPath,
  printQuestion,
  printRect,
  printText,
  writeWithPen,
} from '../../test/support/drawPage';
import {measureRegion} from '../../test/support/measureImage';

// "2x=36" and a tick, in the lower right of the page.
const WORKING =
  'M212 214 C218 196 244 202 233 222 Q224 238 211 247 Q226 242 240 246 ' +
  'M252 222 Q262 232 274 245 M275 220 Q262 234 250 247 M288 226 Q300 223 312 224 M289 238 L313 235 ' +
  'M326 207 C350 194 354 218 334 222 C360 222 349 256 324 242 ' +
  'M386 200 C362 208 358 247 377 245 C395 240 386 217 366 229 ' +
  'M398 268 Q406 276 411 290 Q428 250 462 226';
const WORKING_RECT = {x: 200, y: 190, width: 270, height: 110};

const OPTIONS = [printText('A.   12 cm', 48, 160), printText('B.   15 cm', 48, 220)];
const CIRCLE_AROUND_B = 'M70 186 C40 176 22 200 31 222 C42 246 84 238 85 209 C84 192 68 182 50 186';
const LETTER_B_RECT = {x: 47, y: 198, width: 26, height: 25};

const AXES = printPath('M90 250 H400 M170 110 V310');
const PARABOLA = 'M130 120 Q240 470 350 120';
const GRAPH_RECT = {x: 90, y: 110, width: 310, height: 200};

describe('handwriting removal with the bundled model', () => {
  test.each([
    ['black', '#26241F'],
    ['blue', '#27408F'],
    ['red', '#C8302B'],
  ])('removes %s pen', async (_, color) => {
    const page = drawPage([printQuestion(), ...OPTIONS, writeWithPen(WORKING, color)]);
    const penPixelCount = measureRegion(page, WORKING_RECT).darkCount;

    const image = await cleanPage(page, {mask: 'model'});

    expect(measureRegion(image, WORKING_RECT).darkCount).toBeLessThan(0.05 * penPixelCount);
  });

  test('keeps the letter of a circled option', async () => {
    const unmarked = await cleanPage(drawPage([printQuestion(), ...OPTIONS]));
    const page = drawPage([printQuestion(), ...OPTIONS, writeWithPen(CIRCLE_AROUND_B)]);

    const image = await cleanPage(page, {mask: 'model'});

    expect(measureRegion(image, LETTER_B_RECT).darkCount).toBeGreaterThan(
      0.95 * measureRegion(unmarked, LETTER_B_RECT).darkCount,
    );
  });

  test('keeps a decimal point beside handwriting', async () => {
    const point = {x: 163, y: 237, width: 3, height: 3};
    const number = [printText('3', 144, 240), printRect(point), printText('5', 168, 240)];

    const image = await cleanPage(drawPage([printQuestion(), ...number, writeWithPen(WORKING)]), {
      mask: 'model',
    });

    expect(measureRegion(image, point).lightest).toBeLessThan(60);
  });

  test.each([
    ['black', '#26241F'],
    ['blue', '#27408F'],
    ['red', '#B0201C'],
  ])('keeps the %s curve of a printed graph', async (_, color) => {
    const marks = [printQuestion(), AXES, printPath(PARABOLA, color)];
    const expectedCount = measureRegion(await cleanPage(drawPage(marks)), GRAPH_RECT).darkCount;

    const image = await cleanPage(drawPage(marks), {mask: 'model'});

    expect(measureRegion(image, GRAPH_RECT).darkCount).toBeGreaterThan(0.98 * expectedCount);
  });

  test('removes nothing from a page without handwriting', async () => {
    const marks = [printQuestion(), ...OPTIONS];
    const expectedCount = measureRegion(await cleanPage(drawPage(marks))).darkCount;

    const image = await cleanPage(drawPage(marks), {mask: 'model'});

    expect(measureRegion(image).darkCount).toBeGreaterThan(0.99 * expectedCount);
  });
});
