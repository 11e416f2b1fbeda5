import type { TFunction } from 'i18next';

import type { JobCard } from '../api/schema';
import { formatInteger } from './numberFormat';
import type { ParseResult } from './parseResult';
import { normalizeText } from './text';

export const MIN_PAY_ALL = 10_000;
const MAX_PAY_ALL = 2_000_000;

export type PayRange = Pick<JobCard, 'pay_min' | 'pay_max'>;

/** "60,000+ ALL". */
export function formatMinimumPay(amount: number, t: TFunction): string {
  return `${formatInteger(amount, t)}+ ${t('format.currency')}`;
}

/** "60,000–80,000", one figure when both are equal, or undefined when either is absent. */
export function formatPayFigures(range: PayRange, t: TFunction): string | undefined {
  if (range.pay_min === undefined || range.pay_max === undefined) {
    return undefined;
  }
  const minimum = formatInteger(range.pay_min, t);
  return range.pay_min === range.pay_max
    ? minimum
    : `${minimum}–${formatInteger(range.pay_max, t)}`;
}

/** "60,000–80,000 ALL", or "Negotiable" for a job without figures. */
export function formatPayRange(range: PayRange, t: TFunction): string {
  const figures = formatPayFigures(range, t);
  return figures ? `${figures} ${t('format.currency')}` : t('format.negotiable');
}

/** The text of an amount field: "60,000", or an empty string without an amount. */
export function formatPayInput(amount: number | undefined, t: TFunction): string {
  return amount === undefined ? '' : formatInteger(amount, t);
}

// These patterns match the output of normalizeText, which is lower case and has no diacritics.
const FOREIGN_CURRENCY = /[€$£]|eur|usd|gbp|chf|dollar|\d ?e$/;
const OLD_LEK = /vjet|\bold\b/;
const OTHER_PERIOD = /\b(or[ae]|dit[ae]|jav[ae]|viti?|h|hour|day|week|year)\b/;
const NEGATIVE_SIGN = /^[-\u2010-\u2015\u2212] ?\d/;
const RANGE = /\d.*([-\u2010-\u2015\u2212]|deri|\bto\b).*\d/;
const TRAILING_PUNCTUATION = /[.,]$/;
const PERIOD_SUFFIX = / ?(\/|ne |per |a )? ?(muaji?|mujore|month(ly)?)$/;
const CURRENCY_SUFFIX = / ?(leke?( te (reja|rinj))?|all|l)$/;
const CURRENCY_PREFIX = /^(leke?|all) ?/;
/** Captures the integer part, its group separator, the fraction and the multiplier word. */
const AMOUNT = /^(\d{1,3}(?:([ .,'’])\d{3})(?:\2\d{3})*|\d+)(?:[.,](\d{1,2}))? ?([a-z]*)$/;

const MULTIPLIER_BY_WORD = new Map([
  ['', 1],
  ['k', 1000],
  ['mij', 1000],
  ['mije', 1000],
  ['thousand', 1000],
  ['mln', 1_000_000],
  ['milion', 1_000_000],
  ['milione', 1_000_000],
  ['million', 1_000_000],
]);

/** Each cause has a message under `validation.pay`. */
type PayFailureCause =
  | 'empty'
  | 'foreignCurrency'
  | 'oldLek'
  | 'notMonthly'
  | 'negative'
  | 'range'
  | 'notANumber'
  | 'fractional'
  | 'tooLow'
  | 'tooHigh';

/** Converts a typed monthly amount, such as "60.000 lekë", "60 mijë" or "60k", to whole lek. */
export function parsePay(input: string): ParseResult<number, PayFailureCause> {
  const text = normalizeText(input);
  const amount = readAmount(text);
  if (amount === undefined) {
    return { isValid: false, cause: getSyntaxFailureCause(text) };
  }
  if (!Number.isInteger(amount)) {
    return { isValid: false, cause: 'fractional' };
  }
  if (amount < MIN_PAY_ALL) {
    return { isValid: false, cause: 'tooLow' };
  }
  if (amount > MAX_PAY_ALL) {
    return { isValid: false, cause: 'tooHigh' };
  }
  return { isValid: true, value: amount };
}

/** Like `parsePay`, but an empty or invalid amount is undefined. */
export function parseOptionalPay(input: string): number | undefined {
  const result = parsePay(input);
  return result.isValid ? result.value : undefined;
}

/** Shows how a typed amount was understood: "60 mijë" becomes "60 000". Invalid text is kept. */
export function reformatPayInput(input: string, t: TFunction): string {
  return formatPayInput(parseOptionalPay(input), t) || input;
}

function readAmount(text: string): number | undefined {
  const amountText = text
    .replace(TRAILING_PUNCTUATION, '')
    .replace(PERIOD_SUFFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .replace(CURRENCY_PREFIX, '');
  const [, integerPart, , fraction = '', word = ''] = AMOUNT.exec(amountText) ?? [];
  const multiplier = MULTIPLIER_BY_WORD.get(word);
  if (integerPart === undefined || multiplier === undefined) {
    return undefined;
  }
  // Dividing last keeps the result exact: 64.1 * 1000 is not an integer in floating point.
  return (Number(integerPart.replace(/\D/g, '') + fraction) * multiplier) / 10 ** fraction.length;
}

function getSyntaxFailureCause(text: string): PayFailureCause {
  if (text === '') {
    return 'empty';
  }
  if (FOREIGN_CURRENCY.test(text)) {
    return 'foreignCurrency';
  }
  if (OLD_LEK.test(text)) {
    return 'oldLek';
  }
  if (OTHER_PERIOD.test(text)) {
    return 'notMonthly';
  }
  if (NEGATIVE_SIGN.test(text)) {
    return 'negative';
  }
  return RANGE.test(text) ? 'range' : 'notANumber';
}
