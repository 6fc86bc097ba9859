import {decodeImage} from '../../src/imaging/codec';
import {DEFAULT_CLEAN_UP_SETTINGS} from '../../src/imaging/defaultSettings';
import {createThumbnailJpeg} from '../../src/imaging/derivedImages';
import {consumeImage} from '../../src/imaging/renderImage';
import {getImagingContext} from '../../src/services/getImagingContext';
import type {ServiceContext} from '../../src/services/ServiceContext';
import {generateImageUri, getStoredImagePath} from '../../src/services/storedImages';
import type {OptionFields, QuestionImageFields} from '../../src/types/library';
import {createCanvas, encodeJpeg} from '../preview/adapters/canvas';
import type {Random} from './createRandom';
import {drawPenMarks} from './drawing/drawPenMarks';
import {
  drawQuestion,
  layoutQuestion,
  QUESTION_WIDTH,
  type QuestionLayout,
} from './drawing/drawQuestion';
import type {SampleQuestion} from './types';

const JPEG_QUALITY = 0.85;
const PAPER_COLOR = '#DDD6C3';

export interface SampleImages {
  imageFields: QuestionImageFields;
  options: OptionFields[];
}

async function storeJpeg(context: ServiceContext, base64: string): Promise<string> {
  const uri = await generateImageUri(context, 'jpg');
  await context.fileStorage.writeBase64(getStoredImagePath(context, uri), base64);
  return uri;
}

function getOptionFields(
  {options = [], answer}: SampleQuestion,
  layout: QuestionLayout,
): OptionFields[] {
  return layout.optionRects.map(({x, y, width, height}, index) => ({
    label: options[index] ?? '',
    isCorrect: options[index] === answer,
    rect: {
      x: x / QUESTION_WIDTH,
      y: y / layout.height,
      w: width / QUESTION_WIDTH,
      h: height / layout.height,
    },
  }));
}

/** Draws and stores the clean image of `question`, its thumbnail and its marked original. */
export async function storeSampleImages(
  context: ServiceContext,
  question: SampleQuestion,
  random: Random,
): Promise<SampleImages> {
  const layout = layoutQuestion(createCanvas(1, 1), question);
  const canvasContext = createCanvas(QUESTION_WIDTH, layout.height);

  function printOnPaper(paperColor: string) {
    canvasContext.fillStyle = paperColor;
    canvasContext.fillRect(0, 0, QUESTION_WIDTH, layout.height);
    drawQuestion(canvasContext, question, layout);
  }

  printOnPaper('white');
  const cleanJpeg = encodeJpeg(canvasContext.canvas, JPEG_QUALITY);
  printOnPaper(PAPER_COLOR);
  drawPenMarks(canvasContext, question, layout, random);
  const originalJpeg = encodeJpeg(canvasContext.canvas, JPEG_QUALITY);
  const imaging = getImagingContext(context);
  const thumbnailJpeg = consumeImage(decodeImage(imaging, cleanJpeg), image =>
    createThumbnailJpeg(imaging, image),
  );

  return {
    options: getOptionFields(question, layout),
    imageFields: {
      imageUri: await storeJpeg(context, cleanJpeg),
      originalUri: await storeJpeg(context, originalJpeg),
      thumbnailUri: await storeJpeg(context, thumbnailJpeg),
      maskUri: null,
      imageWidth: QUESTION_WIDTH,
      imageHeight: layout.height,
      imageEdits: {settings: DEFAULT_CLEAN_UP_SETTINGS, strokes: []},
    },
  };
}
