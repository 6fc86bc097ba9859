import type {Frame, Point} from '../../types/geometry';

// Every length in this file is in millimeters, from the top left corner of the page.

/** All are legible on a black-and-white printer. */
export const INK_COLORS = {
  text: '#1A1F29',
  accent: '#1565C0',
  muted: '#5C6675',
  rule: '#B4BCC8',
} as const;

export type InkColor = keyof typeof INK_COLORS;

export interface TextStyle {
  fontSize: number;
  color: InkColor;
  isBold?: boolean;
  align?: 'left' | 'center' | 'right';
}

/** One line of text, centered vertically in `frame`. */
export interface TextElement extends TextStyle {
  kind: 'text';
  text: string;
  frame: Frame;
}

export interface LineElement {
  kind: 'line';
  start: Point;
  end: Point;
  thickness: number;
  color: InkColor;
  dashLength?: number;
}

/** An outline without a fill. */
export interface CircleElement {
  kind: 'circle';
  center: Point;
  radius: number;
  thickness: number;
  color: InkColor;
}

export interface ImageElement {
  kind: 'image';
  imageUri: string;
  questionNumber: number;
  frame: Frame;
}

export type PageElement = TextElement | LineElement | CircleElement | ImageElement;

/** What the preview and the PDF both draw. */
export interface WorkbookPage {
  kind: 'questions' | 'answers';
  elements: PageElement[];
}

export const HAIRLINE_THICKNESS = 0.15;

export const OPTION_MARKER_DIAMETER = 3.4;

export function createText(text: string, frame: Frame, style: TextStyle): TextElement {
  return {kind: 'text', text, frame, ...style};
}

/** Returns a horizontal line that runs `width` to the right of `start`. */
export function createRule(
  start: Point,
  width: number,
  style: Pick<LineElement, 'thickness' | 'color'> = {thickness: HAIRLINE_THICKNESS, color: 'rule'},
): LineElement {
  return {kind: 'line', start, end: {x: start.x + width, y: start.y}, ...style};
}

/** Returns an option's number in a circle. */
export function createOptionMarker(
  optionNumber: number,
  center: Point,
  diameter = OPTION_MARKER_DIAMETER,
): PageElement[] {
  const radius = diameter / 2;
  const frame = {x: center.x - radius, y: center.y - radius, width: diameter, height: diameter};
  return [
    {kind: 'circle', center, radius, thickness: HAIRLINE_THICKNESS, color: 'accent'},
    createText(String(optionNumber), frame, {
      fontSize: diameter * 0.65,
      color: 'accent',
      align: 'center',
    }),
  ];
}

export function getImageElements(page: WorkbookPage): ImageElement[] {
  return page.elements.filter(element => element.kind === 'image');
}
