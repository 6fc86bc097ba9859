import {parseArgs} from 'node:util';
import {z} from 'zod';

import {PHONE_SIZE} from '../../test/e2e/support/withPhone';

const VIEWPORTS = {large: PHONE_SIZE, small: {width: 320, height: 568}};

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: {width: number; height: number};
  textScale: number;
}

export interface ScreenshotOptions {
  /** Selects the scenarios whose `<area>/<name>` contains it. */
  filter: string;
  variants: Variant[];
  deviceScaleFactor: number;
}

const OPTIONS_SCHEMA = z.object({
  theme: z.enum(['light', 'dark']).array(),
  size: z.enum(['large', 'small']).array(),
  scale: z.coerce.number().min(1).max(3),
  'large-text': z.boolean(),
});

export function parseOptions(): ScreenshotOptions {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      theme: {type: 'string', multiple: true, default: ['light', 'dark']},
      size: {type: 'string', multiple: true, default: ['large', 'small']},
      scale: {type: 'string', default: '1'},
      'large-text': {type: 'boolean', default: false},
    },
  });
  const {theme, size, scale, 'large-text': hasLargeText} = OPTIONS_SCHEMA.parse(values);

  return {
    filter: positionals[0] ?? '',
    deviceScaleFactor: scale,
    variants: size.flatMap(sizeName =>
      theme.map(colorScheme => ({
        name: `${colorScheme}-${sizeName}${hasLargeText ? '-large-text' : ''}`,
        colorScheme,
        viewport: VIEWPORTS[sizeName],
        textScale: hasLargeText ? 2 : 1,
      })),
    ),
  };
}
