import { suggestTradeId } from './tradeSuggestion';

it.each([
  ['Kamarier/e', 1],
  ['KËRKOHEN KAMARIERË', 1],
  ['Ndihmëskuzhiniere', 1],
  ['Pastiçier', 1],
  ['Kryebarist/e', 2],
  ['Rooftop bartender', 2],
  ['Shitëse në butik', 3],
  ['Airport drivers', 4],
  ['Manikyriste', 6],
  ['Bojaxhinj për hotele', 7],
  ['Ndihmës i magazinierit', 8],
])('suggests for "%s" the trade %i', (title, expected) => {
  expect(suggestTradeId(title)).toBe(expected);
});

it('uses the first of two roles', () => {
  expect(suggestTradeId('Shofer-shitës')).toBe(suggestTradeId('Shofer'));
});

it.each(['', 'Punë sezonale', 'Kamar', 'Cookie taster'])('suggests nothing for "%s"', (title) => {
  expect(suggestTradeId(title)).toBeUndefined();
});
