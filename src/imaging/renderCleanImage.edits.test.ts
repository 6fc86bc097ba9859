import {cleanPage} from '../../test/support/cleanPage';
import {drawPage, multiplyRect, printQuestion, printRect} from '../../test/support/drawPage';
import {measureMaxDifference, measureRegion} from '../../test/support/measureImage';
import type {BrushStroke} from '../types/imageEdits';

const MARK_RECT = {x: 120, y: 238, width: 240, height: 4};
const MARK_HALO = {x: 118, y: 236, width: 244, height: 8};
const FOOTER_RECT = {x: 0, y: 272, width: 480, height: 48};

const HANDWRITING = '#FF0000';
const PRINT = '#00FF00';
const PRINTED_FILL = '#00FFFF';

function drawMarkedPage() {
  return drawPage([printQuestion(), printRect(MARK_RECT)]);
}

/** A mask that labels the question as print, and `rect` with `color`. */
function drawMask(color: string, rect = MARK_HALO) {
  return drawPage([printQuestion(PRINT), printRect(rect, color)], {paperColor: 'black'});
}

function brushOverMark(tool: BrushStroke['tool']): BrushStroke {
  const points = [0.25, 0.75].map(x => ({x, y: 0.75}));
  return {tool, width: 0.04, points};
}

describe('strokes', () => {
  test('erases under the brush', async () => {
    const image = await cleanPage(drawMarkedPage(), {strokes: [brushOverMark('erase')]});

    expect(measureRegion(image, MARK_HALO).darkest).toBeGreaterThan(250);
  });

  test('erases a dot of the brush’s diameter for a tap', async () => {
    const tap: BrushStroke = {tool: 'erase', width: 0.05, points: [{x: 0.5, y: 0.75}]};

    const image = await cleanPage(drawMarkedPage(), {strokes: [tap]});

    expect(measureRegion(image, {...MARK_RECT, y: 240, height: 1}).darkCount).toBe(240 - 24);
  });

  test('erases exactly the area', async () => {
    const rect = {x: 0.5, y: 0.5, w: 0.5, h: 0.5};

    const image = await cleanPage(drawMarkedPage(), {strokes: [{tool: 'eraseArea', rect}]});

    expect(measureRegion(image, MARK_RECT).darkCount).toBe(120 * 4);
  });

  test('restores what an earlier stroke erased', async () => {
    const strokes = [brushOverMark('erase'), brushOverMark('restore')];

    const image = await cleanPage(drawMarkedPage(), {strokes});

    expect(measureRegion(image, MARK_RECT).lightest).toBeLessThan(30);
  });

  test('restores what the mask removed', async () => {
    const strokes = [brushOverMark('restore')];

    const image = await cleanPage(drawMarkedPage(), {strokes, mask: drawMask(HANDWRITING)});

    expect(measureRegion(image, MARK_RECT).lightest).toBeLessThan(30);
  });

  test('restores a mark too faint for the threshold', async () => {
    const page = drawPage([printQuestion(), printRect(MARK_RECT, '#B4AE9E')]);

    const image = await cleanPage(page, {strokes: [brushOverMark('restore')], threshold: 0.3});

    expect(measureRegion(image, MARK_RECT).lightest).toBeLessThan(225);
  });

  test('erases with the surrounding paper color when cleaning is off', async () => {
    const shadow = multiplyRect({x: 240, y: -90, width: 400, height: 500}, '#999999', 20);
    const page = drawPage([printRect(MARK_RECT), shadow]);

    const image = await cleanPage(page, {
      cleansBackground: false,
      strokes: [brushOverMark('erase')],
    });

    expect(measureMaxDifference(image, drawPage([shadow]))).toBeLessThan(8);
  });
});

describe('the mask', () => {
  test('removes handwriting without a tint', async () => {
    const image = await cleanPage(drawMarkedPage(), {mask: drawMask(HANDWRITING)});

    expect(measureRegion(image, MARK_HALO).darkest).toBeGreaterThan(250);
  });

  test('removes handwriting when cleaning is off', async () => {
    const mask = drawMask(HANDWRITING);

    const image = await cleanPage(drawMarkedPage(), {mask, cleansBackground: false});

    expect(measureMaxDifference(image, drawPage([printQuestion()]))).toBeLessThan(4);
  });

  test('keeps handwriting when removesHandwriting is off', async () => {
    const mask = drawMask(HANDWRITING);

    const image = await cleanPage(drawMarkedPage(), {mask, removesHandwriting: false});

    expect(measureRegion(image, MARK_RECT).lightest).toBeLessThan(30);
  });

  test('keeps a pixel that is both print and handwriting', async () => {
    const image = await cleanPage(drawMarkedPage(), {mask: drawMask('#FFFF00')});

    expect(measureRegion(image, MARK_RECT).lightest).toBeLessThan(30);
  });

  test('keeps a black mark that the model overlooked', async () => {
    const image = await cleanPage(drawMarkedPage(), {mask: drawMask('black')});

    expect(measureRegion(image, MARK_RECT).lightest).toBeLessThan(60);
  });

  test('whitens a crease when removesHandwriting is off', async () => {
    const page = drawPage([printQuestion(), printRect(MARK_RECT, '#8C887C')]);

    const image = await cleanPage(page, {mask: drawMask('black'), removesHandwriting: false});

    expect(measureRegion(image, MARK_HALO).darkest).toBeGreaterThan(250);
  });

  test('whitens a stain that looks like shading', async () => {
    const stain = {x: 140, y: 140, width: 200, height: 130};
    const page = drawPage([printQuestion(), multiplyRect(stain, '#A89070')]);

    const image = await cleanPage(page, {mask: drawMask('black')});

    expect(measureRegion(image, stain).darkest).toBeGreaterThan(245);
  });

  test('protects shading that the crop cuts through', async () => {
    const shading = {x: 300, y: 160, width: 180, height: 160};
    const page = drawPage([printQuestion(), printRect(shading, '#8C887C')]);

    const image = await cleanPage(page, {mask: drawMask(PRINTED_FILL, shading)});

    expect(measureRegion(image, shading).lightest).toBeLessThan(190);
  });

  test('whitens a pale footer band', async () => {
    const page = drawPage([printQuestion(), printRect(FOOTER_RECT, '#A8B0BC')]);

    const image = await cleanPage(page, {mask: drawMask(PRINTED_FILL, FOOTER_RECT)});

    expect(measureRegion(image, FOOTER_RECT).darkest).toBeGreaterThan(245);
  });

  test('keeps a dark footer band', async () => {
    const page = drawPage([printQuestion(), printRect(FOOTER_RECT, '#505868')]);

    const image = await cleanPage(page, {mask: drawMask(PRINTED_FILL, FOOTER_RECT)});

    expect(measureRegion(image, FOOTER_RECT).lightest).toBeLessThan(150);
  });

  test('keeps a pale figure that spans the bottom edge', async () => {
    const figure = {...FOOTER_RECT, y: 210, height: 110};
    const page = drawPage([printQuestion(), printRect(figure, '#A8B0BC')]);

    const image = await cleanPage(page, {mask: drawMask(PRINTED_FILL, figure)});

    expect(measureRegion(image, figure).lightest).toBeLessThan(245);
  });

  test('keeps all of a pale fill that the model marked only half of', async () => {
    const shading = {x: 80, y: 170, width: 320, height: 120};
    const page = drawPage([printQuestion(), printRect(shading, '#C0B9A9')]);

    const image = await cleanPage(page, {mask: drawMask(PRINTED_FILL, {...shading, width: 160})});

    expect(measureRegion(image, shading).lightest).toBeLessThan(245);
  });

  test('replaces handwriting on shading with the shading', async () => {
    const shading = {x: 80, y: 170, width: 320, height: 120};
    const page = drawPage([printQuestion(), printRect(shading, '#AAA596'), printRect(MARK_RECT)]);
    const mask = drawPage([printRect(shading, PRINTED_FILL), printRect(MARK_HALO, HANDWRITING)], {
      paperColor: 'black',
    });

    const {darkest, lightest} = measureRegion(await cleanPage(page, {mask}), shading);

    expect(lightest - darkest).toBeLessThan(6);
  });
});
