import { buildMapsUrl } from './mapsUrl';

it.each([
  ['android', 'geo:41.3,19.8?q=41.3,19.8(Bar%20%26%20Grill%202)'],
  ['ios', 'https://maps.apple.com/?ll=41.3,19.8&q=Bar%20%26%20Grill%202'],
] as const)('builds the maps link for %s', (platform, expected) => {
  expect(buildMapsUrl({ lat: 41.3, lng: 19.8 }, 'Bar & Grill (2)', platform)).toBe(expected);
});
