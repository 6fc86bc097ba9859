import type {Size} from '../../types/geometry';

// Lengths are in millimeters.

/** A4 portrait. */
export const PAGE_SIZE: Size = {width: 210, height: 297};

export const FOLD_X = PAGE_SIZE.width / 2;

const OUTER_MARGIN = 10;
const FOLD_MARGIN = 7;

export const LEFT_COLUMN_X = OUTER_MARGIN;
export const RIGHT_COLUMN_X = FOLD_X + FOLD_MARGIN;
export const COLUMN_WIDTH = FOLD_X - FOLD_MARGIN - OUTER_MARGIN;

export const COLUMN_TOP = 24;
export const COLUMN_HEIGHT = 256;
