import { CITIES, getCityName, searchCities } from './cities';

it.each([
  ['korce', 'Korçë'],
  ['DURRËS', 'Durrës'],
  ['Durresi', 'Durrës'],
  ['Tirana', 'Tiranë'],
  ['Vlora', 'Vlorë'],
  ['Shkodra', 'Shkodër'],
  ['curri', 'Bajram Curri'],
])('finds "%s" as %s', (query, expected) => {
  expect(searchCities(query)[0]?.name_sq).toBe(expected);
});

it('lists a name that starts with the query before one that contains it', () => {
  const names = searchCities('ko').map((city) => city.name_sq);

  expect(names.indexOf('Korçë')).toBeLessThan(names.indexOf('Shkodër'));
});

it('lists every city for an empty query', () => {
  expect(searchCities(' ')).toEqual(CITIES);
});

it('has an empty name for an unknown id', () => {
  expect(getCityName(9999, 'sq')).toBe('');
});
