import { shortAddress } from './short-address';

test.each([
  ['12 Tansy Row, Alderwick AW1 8AJ', '12 Tansy Row, Alderwick'],
  ['Top 4, Landstrasse 5, 9490 Vaduz', 'Top 4, Landstrasse 5, Vaduz'],
  ['Damrak 1, 1012 LG Amsterdam', 'Damrak 1, Amsterdam'],
  ['12 Main Street, 21136', '12 Main Street'],
  ['Landstrasse 5', 'Landstrasse 5'],
])('%s is listed as %s', (addressText, short) => {
  expect(shortAddress({ addressText, placeId: 'picked' })).toBe(short);
});

test('a typed address stays whole', () => {
  expect(shortAddress({ addressText: 'Mill Lane, 12', placeId: null })).toBe('Mill Lane, 12');
});
