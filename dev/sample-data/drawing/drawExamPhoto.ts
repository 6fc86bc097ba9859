import {createCanvas} from '../../preview/adapters/canvas';
import {createRandom, type Random} from '../createRandom';
import type {SampleQuestion} from '../types';
import {drawPenMarks} from './drawPenMarks';
import {drawQuestion, layoutQuestion} from './drawQuestion';

const PHOTO = {width: 1350, height: 1800};
const PAGE = {width: 1100, height: 1600};
const PAGE_MARGIN = 100;
const QUESTION_GAP = 20;
const DESK_COLOR = '#6B5139';
const NOISE_AMPLITUDE = 12;

export interface ExamPage {
  title: string;
  paperColor: string;
  rotationDegrees: number;
  questions: SampleQuestion[];
}

function drawPaper(context: CanvasRenderingContext2D, {title, paperColor}: ExamPage) {
  context.save();
  Object.assign(context, {shadowColor: '#0009', shadowBlur: 24, shadowOffsetY: 8});
  context.fillStyle = paperColor;
  context.fillRect(0, 0, PAGE.width, PAGE.height);
  context.restore();

  context.fillStyle = '#222';
  context.font = '600 28px Inter';
  context.fillText(title.toUpperCase(), PAGE_MARGIN + 36, 84);
  context.fillRect(PAGE_MARGIN + 36, 102, PAGE.width - 2 * (PAGE_MARGIN + 36), 2);
}

function drawQuestions(context: CanvasRenderingContext2D, {questions}: ExamPage, random: Random) {
  context.save();
  context.translate(PAGE_MARGIN, 116);
  for (const question of questions) {
    const layout = layoutQuestion(context, question);
    drawQuestion(context, question, layout);
    drawPenMarks(context, question, layout, random);
    context.translate(0, layout.height + QUESTION_GAP);
  }
  context.restore();
}

/** A fold across the page: a slope into shadow, then a lit edge. */
function drawCrease(context: CanvasRenderingContext2D) {
  const top = PAGE.height / 2 - 70;
  const gradient = context.createLinearGradient(0, top, 0, top + 140);
  gradient.addColorStop(0, '#0000');
  gradient.addColorStop(0.47, '#00000018');
  gradient.addColorStop(0.5, '#00000040');
  gradient.addColorStop(0.52, '#FFFFFF28');
  gradient.addColorStop(1, '#FFF0');
  context.fillStyle = gradient;
  context.fillRect(0, top, PAGE.width, 140);
}

/** The soft shadow of the phone, over the bottom-right corner. */
function drawShadow(context: CanvasRenderingContext2D) {
  const gradient = context.createRadialGradient(1350, 1500, 300, 1350, 1500, 1500);
  gradient.addColorStop(0, '#14182A70');
  gradient.addColorStop(0.3, '#14182A58');
  gradient.addColorStop(0.4, '#14182A24');
  gradient.addColorStop(1, '#14182A00');
  context.fillStyle = gradient;
  context.fillRect(0, 0, PHOTO.width, PHOTO.height);
}

function addSensorNoise(context: CanvasRenderingContext2D, random: Random) {
  const image = context.getImageData(0, 0, PHOTO.width, PHOTO.height);
  const {data} = image;
  for (let offset = 0; offset < data.length; offset += 4) {
    const noise = (random() - 0.5) * NOISE_AMPLITUDE;
    data[offset]! += noise;
    data[offset + 1]! += noise;
    data[offset + 2]! += noise;
  }
  context.putImageData(image, 0, 0);
}

/** Draws a marked exam page as a phone would photograph it on a desk. */
export function drawExamPhoto(page: ExamPage): HTMLCanvasElement {
  const random = createRandom(page.title.length);
  const context = createCanvas(PHOTO.width, PHOTO.height);
  context.fillStyle = DESK_COLOR;
  context.fillRect(0, 0, PHOTO.width, PHOTO.height);

  context.translate(PHOTO.width / 2, PHOTO.height / 2);
  context.rotate((page.rotationDegrees * Math.PI) / 180);
  context.scale(1.08, 1.08);
  context.translate(-PAGE.width / 2, -PAGE.height / 2);
  drawPaper(context, page);
  drawQuestions(context, page, random);
  drawCrease(context);

  context.resetTransform();
  drawShadow(context);
  addSensorNoise(context, random);
  return context.canvas;
}
