import {suggestColorKey, suggestIconKey} from './suggestSubjectStyle';

test.each([
  ['A-level Maths', 'mathematics'],
  ['Computer science', 'computing'],
  ['Art history', 'art'],
  ['생명과학', 'biology'],
  ['英语', 'language'],
  ['Driving test', 'book'],
])('the name %s suggests the icon %s', (name, iconKey) => {
  expect(suggestIconKey(name)).toBe(iconKey);
});

test('the suggested color is the first that no subject uses', () => {
  expect(suggestColorKey([{colorKey: 'blue'}, {colorKey: 'orange'}])).toBe('green');
});
