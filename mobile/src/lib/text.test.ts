import { countCodePoints, getInitials, normalizeText } from './text';

it.each([
  ['an emoji', '👍'],
  ['a decomposed ë', 'e\u0308'],
  ['a letter after a zero-width space', '\u200B a'],
  ['a letter between spaces', ' a\n'],
])('counts %s as one code point', (_description, text) => {
  expect(countCodePoints(text)).toBe(1);
});

it.each(['KORÇË', 'Korc\u0327e\u0308', ' korce\u200B '])('normalizes "%s" to "korce"', (text) => {
  expect(normalizeText(text)).toBe('korce');
});

it.each([
  ['Elira Hoxha', 'EH'],
  ['ëndrra', 'Ë'],
  ['Bar & "Çajupi" sh.p.k.', 'BÇ'],
  ['Transporti i Veriut', 'TV'],
  ['☕', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
