import { CITIES, getCityName, searchCities } from './cities';

it.each([
  ['korce', 'Korçë'],
  ['DURRËS', 'Durrës'],
  ['Durresi', 'Durrës'],
  ['Tirana', 'Tiranë'],
  ['Vlora', 'Vlorë'],
  ['Shkodra', 'Shkodër'],
  ['Kamza', 'Kamëz'],
  ['Tiranw', 'Tiranë'],
  ['Korcha', 'Korçë'],
  ['dures', 'Durrës'],
  ['Vlore.', 'Vlorë'],
  ['curri', 'Bajram Curri'],
  ['bajramcurri', 'Bajram Curri'],
  ['fushe arrez', 'Fushë-Arrëz'],
  ['Vau-Dejës', 'Vau i Dejës'],
])('finds "%s" as %s', (query, expected) => {
  expect(searchCities(query)[0]?.name_sq).toBe(expected);
});

it('finds every city by its own name', () => {
  const actual = CITIES.filter((city) => !searchCities(city.name_sq).includes(city));

  expect(actual).toEqual([]);
});

it.each(['Milano', '1001'])('finds nothing for "%s"', (query) => {
  expect(searchCities(query)).toEqual([]);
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
