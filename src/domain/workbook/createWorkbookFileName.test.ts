import fc from 'fast-check';

import {createWorkbookFileName} from './createWorkbookFileName';

const TIME = new Date(2026, 0, 14, 10).getTime();

test.each([
  ['Biology · Midterm', 'Biology - Midterm workbook 2026-01-14.pdf'],
  ['생물 · 중간고사', '생물 - 중간고사 workbook 2026-01-14.pdf'],
  ['Maths 1/2: 100%?', 'Maths 1 2 100 workbook 2026-01-14.pdf'],
  ['../..', 'workbook 2026-01-14.pdf'],
])('the title %s gives %s', (title, expectedName) => {
  expect(createWorkbookFileName(title, TIME)).toBe(expectedName);
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  const titles = fc.oneof(
    fc.string({maxLength: 103, size: 'max'}),
    fc.string({unit: 'binary', maxLength: 103, size: 'max'}),
  );
  fc.assert(
    fc.property(titles, title => {
      const name = createWorkbookFileName(title, TIME);

      expect(name).toMatch(/^[^./\\][^/\\:*?"<>|%#]*\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    {seed: 1},
  );
});
