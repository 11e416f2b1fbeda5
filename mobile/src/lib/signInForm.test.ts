import { extractSignInCode } from './signInForm';

it.each([
  ['481', '481'],
  ['481 902', '481902'],
  ['4819027', '481902'],
  ['Valid for 10 minutes. Your Zanat code is 481902.', '481902'],
  ['abc', ''],
])('extractSignInCode reads "%s" as "%s"', (text, expected) => {
  expect(extractSignInCode(text)).toBe(expected);
});
