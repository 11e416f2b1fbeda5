import { findNearestCity } from './position';

it('finds the nearest city', () => {
  expect(findNearestCity({ lat: 41.31, lng: 19.47 })?.name_en).toBe('Durres');
});

it('finds no city for a position abroad', () => {
  expect(findNearestCity({ lat: 45.46, lng: 9.19 })).toBeUndefined();
});
