import {
  applyRadiusCentre,
  EMPTY_FILTER,
  MAX_RECENT_QUERIES,
  prependRecentQuery,
  serializeFilter,
} from './searchFilter';

it('treats filters that differ in order, case and diacritics as equal', () => {
  const expected = serializeFilter({ ...EMPTY_FILTER, query: 'shitese', city_ids: [1, 3] });

  const actual = serializeFilter({ ...EMPTY_FILTER, query: 'Shitëse', city_ids: [3, 1] });

  expect(actual).toBe(expected);
});

describe('applyRadiusCentre', () => {
  it('removes the radius when there is no position', () => {
    expect(applyRadiusCentre({ ...EMPTY_FILTER, radius_km: 5 }, null)).toEqual(EMPTY_FILTER);
  });

  it('adds no position to a filter without a radius', () => {
    expect(applyRadiusCentre(EMPTY_FILTER, { lat: 41, lng: 19 })).toEqual(EMPTY_FILTER);
  });
});

describe('prependRecentQuery', () => {
  it('moves a repeated query to the front', () => {
    expect(prependRecentQuery(['shofer', 'shitese'], 'Shitëse')).toEqual(['Shitëse', 'shofer']);
  });

  it('ignores an empty query', () => {
    expect(prependRecentQuery(['shofer'], '')).toEqual(['shofer']);
  });

  it('drops the oldest query at the limit', () => {
    const queries = Array.from({ length: MAX_RECENT_QUERIES }, (_, index) => `query ${index}`);

    expect(prependRecentQuery(queries, 'shofer')).toEqual(['shofer', ...queries.slice(0, -1)]);
  });
});
