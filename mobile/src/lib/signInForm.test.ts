import { extractSignInCode, formatPhoneInput } from './signInForm';

it.each([
  ['481', '481'],
  ['481 902', '481902'],
  ['4819027', '481902'],
  ['Valid for 10 minutes. Your Zanat code is 481902.', '481902'],
  ['10:32 Kodi yt Zanat: 481 902', '481902'],
  ['\u200E４８１９０２\n', '481902'],
  ['abc', ''],
])('extractSignInCode reads "%s" as "%s"', (text, expected) => {
  expect(extractSignInCode(text, '')).toBe(expected);
});

it.each([
  ['1902', '48', '481902'],
  ['481902', '4', '481902'],
  ['481902', '111111', '481902'],
  ['7', '481902', '481902'],
])('extractSignInCode reads "%s" after "%s" as "%s"', (addedText, previousCode, expected) => {
  expect(extractSignInCode(previousCode + addedText, previousCode)).toBe(expected);
});

it.each([
  ['0692123456', '69\u00A0212\u00A03456'],
  ['+355 (0) 69 21 23 456', '69\u00A0212\u00A03456'],
  ['069212', '069212'],
])('formatPhoneInput shows "%s" as "%s"', (text, expected) => {
  expect(formatPhoneInput(text)).toBe(expected);
});
