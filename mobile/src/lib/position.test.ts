import { buildMapsUrl } from './mapsUrl';
import { findNearestCity } from './position';

it('finds the nearest city', () => {
  expect(findNearestCity({ lat: 41.31, lng: 19.47 })?.name_en).toBe('Durres');
});

it('finds no city for a position abroad', () => {
  expect(findNearestCity({ lat: 45.46, lng: 9.19 })).toBeUndefined();
});

it.each([
  ['android', 'geo:41.3,19.8?q=41.3,19.8(Bar%20%26%20Grill%202)'],
  ['ios', 'https://maps.apple.com/?ll=41.3,19.8&q=Bar%20%26%20Grill%202'],
] as const)('builds the maps link for %s', (platform, expected) => {
  expect(buildMapsUrl({ lat: 41.3, lng: 19.8 }, 'Bar & Grill (2)', platform)).toBe(expected);
});
