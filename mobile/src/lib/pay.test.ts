import { i18n } from '../i18n';
import { formatPayRange, parsePay, reformatPayInput } from './pay';

const en = i18n.getFixedT('en');
const sq = i18n.getFixedT('sq');

describe('parsePay', () => {
  it.each([
    ['60000', 60_000],
    ['60.000', 60_000],
    ['60,000', 60_000],
    ['60 000', 60_000],
    ['60\u00A0000', 60_000],
    [' 60000 lekë', 60_000],
    ['1.200.000', 1_200_000],
    ['60\u202F000', 60_000],
    ["60'000", 60_000],
    ['\u200E60000\u200F', 60_000],
    ['６００００', 60_000],
    ['60.000,00', 60_000],
    ['60000.00', 60_000],
    ['60000.', 60_000],
    ['60,000 lekë', 60_000],
    ['60.000 lekë në muaj.', 60_000],
    ['60 mijë lekë muaji', 60_000],
    ['60,000 ALL', 60_000],
    ['ALL 60,000', 60_000],
    ['60000L', 60_000],
    ['60 000 lekë / muaj', 60_000],
    ['60 mijë', 60_000],
    ['60mije leke te reja', 60_000],
    ['60k', 60_000],
    ['64.1K', 64_100],
    ['1,2 milion', 1_200_000],
    ['10000', 10_000],
    ['2 000 000', 2_000_000],
  ])('reads "%s" as %d', (input, value) => {
    expect(parsePay(input)).toEqual({ isValid: true, value });
  });

  it.each([
    [' ', 'empty'],
    ['600,50', 'fractional'],
    ['60000.5', 'fractional'],
    ['600€', 'foreignCurrency'],
    ['600 €', 'foreignCurrency'],
    ['600 E', 'foreignCurrency'],
    ['2500 lekë/dita', 'notMonthly'],
    ['15.000 në javë', 'notMonthly'],
    ['400 per hour', 'notMonthly'],
    ['60000 euro', 'foreignCurrency'],
    ['-60000', 'negative'],
    ['\u221260000', 'negative'],
    ['600 mijë lekë të vjetra', 'oldLek'],
    ['60-80 mijë', 'range'],
    ['6 00 00', 'notANumber'],
    ['6e4', 'notANumber'],
    ['lekë', 'notANumber'],
    ['9999', 'tooLow'],
    ['2000001', 'tooHigh'],
  ])('refuses "%s" with the cause %s', (input, cause) => {
    expect(parsePay(input)).toEqual({ isValid: false, cause });
  });
});

describe('formatPayRange', () => {
  const range = { pay_min: 60_000, pay_max: 1_200_000 };

  it('groups English figures with commas', () => {
    expect(formatPayRange(range, en)).toBe('60,000–1,200,000 ALL');
  });

  it('groups Albanian figures with non-breaking spaces', () => {
    expect(formatPayRange(range, sq)).toBe('60\u00A0000–1\u00A0200\u00A0000 lekë');
  });

  it('shows equal figures once', () => {
    expect(formatPayRange({ pay_min: 60_000, pay_max: 60_000 }, en)).toBe('60,000 ALL');
  });

  it('shows a job without figures as negotiable', () => {
    expect(formatPayRange({}, sq)).toBe('Me marrëveshje');
  });
});

describe('reformatPayInput', () => {
  it('groups the digits of a valid amount', () => {
    expect(reformatPayInput('60 mijë', en)).toBe('60,000');
  });

  it('keeps invalid text for the user to correct', () => {
    expect(reformatPayInput('600€', en)).toBe('600€');
  });
});
