import {PAGE_SIZE} from './pageGeometry';
import {INK_COLORS, type PageElement, type TextElement, type WorkbookPage} from './pageElements';

/** Keeps every font size above a web view's minimum. */
const UNITS_PER_MILLIMETER = 10;

/** The box is shorter than the paper, so that rounding never spills it onto a blank page. */
const PAGE_BOX_HEIGHT = PAGE_SIZE.height - 4;

/** From the middle of a line to its baseline, in ems. */
const BASELINE_OFFSET = 0.36;

const TEXT_ALIGNMENTS = {
  left: {anchor: 'start', widthFraction: 0},
  center: {anchor: 'middle', widthFraction: 0.5},
  right: {anchor: 'end', widthFraction: 1},
} as const;

// Each page is one SVG at 100% width, because iOS rescales absolute CSS lengths when it prints.
const STYLE_SHEET = `
@page { size: A4 portrait; margin: 0; }
html, body { margin: 0; padding: 0; }
.page { display: block; width: 100%; height: auto; page-break-inside: avoid; }
.page + .page { page-break-before: always; }
text {
  font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
}`;

/** Returns a self-contained document. `jpegByImageUri` holds each question's base64 JPEG. */
export function renderWorkbookHtml(
  title: string,
  pages: readonly WorkbookPage[],
  jpegByImageUri: ReadonlyMap<string, string>,
): string {
  const viewBox = `0 0 ${convertToUnits(PAGE_SIZE.width)} ${convertToUnits(PAGE_BOX_HEIGHT)}`;
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head><body>`,
    ...pages.flatMap(page => [
      `<svg class="page" viewBox="${viewBox}">`,
      ...page.elements.map(element => renderElement(element, jpegByImageUri)),
      '</svg>',
    ]),
    '</body></html>',
  ].join('');
}

function renderElement(element: PageElement, jpegByImageUri: ReadonlyMap<string, string>): string {
  switch (element.kind) {
    case 'text':
      return renderText(element);
    case 'line': {
      const {start, end, thickness, dashLength = 0, color} = element;
      const lengths = renderLengths({
        x1: start.x,
        y1: start.y,
        x2: end.x,
        y2: end.y,
        'stroke-width': thickness,
        'stroke-dasharray': dashLength,
      });
      return `<line ${lengths} stroke="${INK_COLORS[color]}"/>`;
    }
    case 'circle': {
      const {center, radius, thickness, color} = element;
      const lengths = renderLengths({
        cx: center.x,
        cy: center.y,
        r: radius,
        'stroke-width': thickness,
      });
      return `<circle ${lengths} stroke="${INK_COLORS[color]}" fill="none"/>`;
    }
    case 'image': {
      const jpeg = jpegByImageUri.get(element.imageUri);
      if (jpeg === undefined) {
        throw new Error(`jpegByImageUri has no entry for ${element.imageUri}.`);
      }
      return `<image ${renderLengths({...element.frame})} href="data:image/jpeg;base64,${jpeg}"/>`;
    }
  }
}

function renderText({text, frame, fontSize, color, isBold, align = 'left'}: TextElement): string {
  const {anchor, widthFraction} = TEXT_ALIGNMENTS[align];
  const lengths = renderLengths({
    x: frame.x + frame.width * widthFraction,
    y: frame.y + frame.height / 2 + fontSize * BASELINE_OFFSET,
    'font-size': fontSize,
  });
  const style = `fill="${INK_COLORS[color]}" font-weight="${isBold ? 700 : 400}"`;
  return `<text ${lengths} ${style} text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}

/** Returns SVG attributes for lengths given in millimeters. */
function renderLengths(millimetersByName: Record<string, number>): string {
  return Object.entries(millimetersByName)
    .map(([name, millimeters]) => `${name}="${convertToUnits(millimeters)}"`)
    .join(' ');
}

function convertToUnits(millimeters: number): number {
  return Number((millimeters * UNITS_PER_MILLIMETER).toFixed(1));
}

/**
 * Escapes markup and every non-ASCII character. One of the latter would make the JavaScript engine
 * store the whole document, images included, at two bytes a character.
 */
function escapeHtml(text: string): string {
  return text.replace(/[&<>"']|[^ -~]/gu, character => `&#${character.codePointAt(0)};`);
}
