import {cleanPage} from '../../test/support/cleanPage';
import {
  drawPage,
  multiplyRect,
  printQuestion,
  printRect,
  printText,
  QUESTION_RECT,
} from '../../test/support/drawPage';
import {measureMaxDifference, measureRegion} from '../../test/support/measureImage';

const BLANK_RECT = {x: 0, y: 110, width: 480, height: 210};
const FILL_RECT = {x: 140, y: 140, width: 200, height: 130};
const FILL_INTERIOR = {x: 146, y: 146, width: 188, height: 118};
const SHADOW = multiplyRect({x: 200, y: -40, width: 400, height: 400}, '#66626E', 4);

describe('background cleaning without the model', () => {
  test('turns tinted paper white and print black', async () => {
    const image = await cleanPage(drawPage([printQuestion()]));

    expect(measureRegion(image, BLANK_RECT).darkest).toBeGreaterThan(250);
    expect(measureRegion(image, QUESTION_RECT).darkest).toBeLessThan(10);
  });

  test('removes a hard shadow and its edge', async () => {
    const image = await cleanPage(drawPage([printQuestion(), SHADOW]));

    expect(measureRegion(image, BLANK_RECT).darkest).toBeGreaterThan(245);
  });

  test('keeps the print inside a shadow', async () => {
    const lit = await cleanPage(drawPage([printQuestion()]));
    const shaded = await cleanPage(drawPage([printQuestion(), SHADOW]));

    expect(measureRegion(shaded).darkCount / measureRegion(lit).darkCount).toBeCloseTo(1, 1);
  });

  test('removes show-through from the other side of the sheet', async () => {
    const showThrough = printText('the reverse side', 40, 200, '#C8C1B0');

    const image = await cleanPage(drawPage([printQuestion(), showThrough]));

    expect(measureRegion(image, BLANK_RECT).darkest).toBeGreaterThan(250);
  });

  test('darkens faint print at the default setting', async () => {
    const image = await cleanPage(drawPage([printQuestion('#9C9789')]));

    expect(measureRegion(image, QUESTION_RECT).darkest).toBeLessThan(30);
  });

  test('keeps a decimal point', async () => {
    const point = {x: 300, y: 200, width: 2, height: 2};

    const image = await cleanPage(drawPage([printQuestion(), printRect(point), SHADOW]));

    expect(measureRegion(image, point).lightest).toBeLessThan(60);
  });

  test('keeps a thin grey line', async () => {
    const line = {x: 40, y: 200, width: 400, height: 1};

    const image = await cleanPage(drawPage([printQuestion(), printRect(line, '#807C71')]));

    expect(measureRegion(image, line).lightest).toBeLessThan(190);
  });

  test('keeps a solid fill solid', async () => {
    const image = await cleanPage(drawPage([printQuestion(), printRect(FILL_RECT)]));

    expect(measureRegion(image, FILL_INTERIOR).lightest).toBeLessThan(50);
  });

  test('keeps light shading as an even grey', async () => {
    const image = await cleanPage(drawPage([printQuestion(), printRect(FILL_RECT, '#AAA596')]));

    const {darkest, lightest} = measureRegion(image, FILL_INTERIOR);
    expect(darkest).toBeGreaterThan(190);
    expect(lightest).toBeLessThan(225);
  });

  test('keeps the tones of a picture in order', async () => {
    const bands = ['#202020', '#484848', '#707070', '#989898'].map((color, index) => ({
      color,
      rect: {x: 120 + index * 60, y: 140, width: 60, height: 130},
    }));

    const image = await cleanPage(drawPage(bands.map(({rect, color}) => printRect(rect, color))));

    const means = bands.map(({rect}) => measureRegion(image, rect).mean);
    const steps = [...means.slice(1), 255].map((mean, index) => mean - means[index]!);
    expect(Math.min(...steps)).toBeGreaterThan(35);
  });

  test('removes highlighter and keeps the text under it', async () => {
    const highlighter = multiplyRect({x: 16, y: 22, width: 420, height: 34}, '#FFF23C');

    const image = await cleanPage(drawPage([printQuestion(), highlighter]), {keepsColors: true});

    const besideText = {x: 370, y: 18, width: 70, height: 42};
    expect(measureRegion(image, besideText).meanColor.blue).toBeGreaterThan(245);
    expect(measureRegion(image, {x: 20, y: 24, width: 340, height: 30}).darkest).toBeLessThan(30);
  });

  test('turns a dark screenshot into dark text on white', async () => {
    const image = await cleanPage(drawPage([printQuestion('#EEEEEE')], {paperColor: '#15171C'}));

    expect(measureRegion(image, BLANK_RECT).darkest).toBeGreaterThan(250);
    expect(measureRegion(image, QUESTION_RECT).darkest).toBeLessThan(10);
  });

  test('does not mistake a dim photo for a dark screenshot', async () => {
    const lightBeam = printRect({x: 400, y: 0, width: 80, height: 320}, '#D0C8B0');
    const page = drawPage([lightBeam, printQuestion('#121210')], {paperColor: '#464238'});

    const image = await cleanPage(page);

    expect(measureRegion(image, QUESTION_RECT).mean).toBeGreaterThan(190);
  });

  test('does not invert a question that is mostly a dark picture', async () => {
    const greys = ['#101010', '#282828', '#404040', '#585858', '#E0E0E0'];
    const stripes = Array.from({length: 92}, (_, index) =>
      printRect({x: 10 + 5 * index, y: 104, width: 5, height: 210}, greys[index % greys.length]),
    );

    const image = await cleanPage(drawPage([printQuestion(), ...stripes]));

    expect(measureRegion(image, {x: 211, y: 150, width: 3, height: 100}).mean).toBeLessThan(60);
  });

  test.each([
    {width: 1, height: 1},
    {width: 2000, height: 3},
    {width: 3, height: 2000},
  ])('handles a crop of $width×$height px', async size => {
    const image = await cleanPage(drawPage([], {size}));

    expect(measureRegion(image).darkest).toBeGreaterThan(250);
  });
});

describe('settings', () => {
  const drawRedFigure = () => drawPage([printQuestion(), printRect(FILL_RECT, '#B02A22')]);

  test('saves grey by default', async () => {
    const {red, blue} = measureRegion(await cleanPage(drawRedFigure()), FILL_INTERIOR).meanColor;

    expect(red).toBe(blue);
  });

  test('keeps a figure’s color with keepsColors', async () => {
    const image = await cleanPage(drawRedFigure(), {keepsColors: true});

    const {red, blue} = measureRegion(image, FILL_INTERIOR).meanColor;
    expect(red - blue).toBeGreaterThan(120);
  });

  test('darkens the page as the threshold rises', async () => {
    const means = [];
    for (const threshold of [0, 0.5, 1]) {
      means.push(measureRegion(await cleanPage(drawPage([printQuestion()]), {threshold})).mean);
    }

    expect(means[0]).toBeGreaterThan(means[1]!);
    expect(means[1]).toBeGreaterThan(means[2]!);
  });

  test.each([
    ['a photo', () => drawPage([printQuestion(), printRect(FILL_RECT, '#B02A22'), SHADOW])],
    ['a dark screenshot', () => drawPage([printQuestion('#9CF')], {paperColor: '#15171C'})],
  ])('leaves %s unchanged with cleaning off', async (_, drawCrop) => {
    const image = await cleanPage(drawCrop(), {cleansBackground: false});

    expect(measureMaxDifference(image, drawCrop())).toBeLessThanOrEqual(1);
  });
});
