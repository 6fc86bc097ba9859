import fc from 'fast-check';
import {convertPathToUri, convertUriToPath} from './filePaths';

test('a URI encodes the characters that would end or corrupt its path', () => {
  expect(convertPathToUri('/cache/Unit #3? 50%.pdf')).toBe(
    'file:///cache/Unit%20%233%3F%2050%25.pdf',
  );
});

test('any path survives conversion to a URI and back', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), name => {
      expect(convertUriToPath(convertPathToUri(`/cache/${name}`))).toBe(`/cache/${name}`);
    }),
    {seed: 1},
  );
});
