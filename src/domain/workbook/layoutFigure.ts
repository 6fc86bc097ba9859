import type {Frame, NormalizedRect, Point, Size} from '../../types/geometry';
import {clampValue} from '../clampValue';
import {fitSize} from '../fitSize';
import {OPTION_MARKER_DIAMETER} from './pageElements';
import type {WorkbookQuestion} from './workbook';

const MARKER_GAP = 0.3;
/** The distance between the centers of adjacent markers, in millimeters. */
const MARKER_PITCH = OPTION_MARKER_DIAMETER + MARKER_GAP;
/** Markers shrink as far as this pitch, to stay level with closely set options. */
const MIN_MARKER_PITCH = 2.2;
const MARKER_CLEARANCE = 0.6;

export interface OptionMarker {
  optionNumber: number;
  center: Point;
  diameter: number;
}

/** A question's image with its option numbers, in millimeters from the figure's top left corner. */
export interface Figure {
  imageFrame: Frame;
  markers: OptionMarker[];
  height: number;
}

interface Region extends NormalizedRect {
  optionNumber: number;
}

/** Regions that lie side by side, from left to right. */
interface RegionRow {
  centerY: number;
  regions: Region[];
}

/** Fits a question into `area`. Option numbers lie outside the image, so they cover no print. */
export function layoutFigure(question: WorkbookQuestion, area: Size): Figure {
  const pixelSize = {width: question.imageWidth, height: question.imageHeight};
  const rows = groupIntoRows(
    question.options.map(({rect}, index) => ({...rect, optionNumber: index + 1})),
  );
  const [firstRow] = rows;
  if (firstRow === undefined) {
    const size = fitSize(pixelSize, area);
    return {imageFrame: {x: 0, y: 0, ...size}, markers: [], height: size.height};
  }
  return rows.length === 1
    ? layoutWithMarkersBelow(pixelSize, firstRow, area)
    : layoutWithMarkersBeside(pixelSize, rows, area);
}

/** Puts each number under its option. */
function layoutWithMarkersBelow(pixelSize: Size, {regions}: RegionRow, area: Size): Figure {
  const stripHeight = MARKER_CLEARANCE + MARKER_PITCH;
  const size = fitSize(pixelSize, {...area, height: area.height - stripHeight});
  const y = size.height + MARKER_CLEARANCE + MARKER_PITCH / 2;
  const markers = spreadItems(
    regions,
    ({x, w}) => (x + w / 2) * size.width,
    area.width,
    MARKER_PITCH,
  ).map(({item: {optionNumber}, position}) => ({
    optionNumber,
    center: {x: position, y},
    diameter: OPTION_MARKER_DIAMETER,
  }));
  return {imageFrame: {x: 0, y: 0, ...size}, markers, height: size.height + stripHeight};
}

/**
 * Puts the numbers of each row in a gutter to its left, in the order of the row's options. With
 * exactly two columns of options, the second column's numbers get a gutter on the right.
 */
function layoutWithMarkersBeside(pixelSize: Size, rows: RegionRow[], area: Size): Figure {
  const columnCount = Math.max(...rows.map(row => row.regions.length));
  const leftColumnCount = columnCount === 2 ? 1 : columnCount;
  const guttersWidth = columnCount * MARKER_PITCH + 2 * MARKER_CLEARANCE;
  const size = fitSize(pixelSize, {...area, width: area.width - guttersWidth});
  const rowDistances = rows
    .slice(1)
    .map((row, index) => (row.centerY - rows[index]!.centerY) * size.height);
  const rowPitch = clampValue(Math.min(...rowDistances), MIN_MARKER_PITCH, MARKER_PITCH);
  const height = Math.max(size.height, rows.length * rowPitch);

  function getMarkerX(columnIndex: number): number {
    const skippedWidth = columnIndex < leftColumnCount ? 0 : size.width + 2 * MARKER_CLEARANCE;
    return skippedWidth + (columnIndex + 0.5) * MARKER_PITCH;
  }

  const markers = spreadItems(rows, row => row.centerY * size.height, height, rowPitch).flatMap(
    ({item: row, position}) =>
      row.regions.map(({optionNumber}, columnIndex) => ({
        optionNumber,
        center: {x: getMarkerX(columnIndex), y: position},
        diameter: rowPitch - MARKER_GAP,
      })),
  );
  const imageX = leftColumnCount * MARKER_PITCH + MARKER_CLEARANCE;
  return {imageFrame: {x: imageX, y: 0, ...size}, markers, height};
}

function getCenterY({y, h}: NormalizedRect): number {
  return y + h / 2;
}

function areSideBySide(first: NormalizedRect, second: NormalizedRect): boolean {
  return Math.abs(getCenterY(first) - getCenterY(second)) < Math.min(first.h, second.h) / 2;
}

function groupIntoRows(regions: Region[]): RegionRow[] {
  const rows: RegionRow[] = [];
  for (const region of [...regions].sort((a, b) => getCenterY(a) - getCenterY(b))) {
    const row = rows.at(-1);
    if (row?.regions.every(other => areSideBySide(other, region))) {
      row.regions = [...row.regions, region].sort((a, b) => a.x - b.x);
    } else {
      rows.push({centerY: getCenterY(region), regions: [region]});
    }
  }
  return rows;
}

/** Positions `items` in order along 0 to `length`, near their targets and at least `pitch` apart. */
function spreadItems<Item>(
  items: Item[],
  getTarget: (item: Item) => number,
  length: number,
  pitch: number,
): {item: Item; position: number}[] {
  let minPosition = pitch / 2;
  return items.map((item, index) => {
    const maxPosition = length - (items.length - index - 0.5) * pitch;
    const position = clampValue(getTarget(item), minPosition, maxPosition);
    minPosition = position + pitch;
    return {item, position};
  });
}
