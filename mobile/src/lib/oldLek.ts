import { MIN_PAY_ALL, type PayRange } from './pay';

const OLD_LEK_THRESHOLD_ALL = 300_000;
const OLD_LEK_PER_NEW_LEK = 10;

/**
 * People often quote pay in old lek, ten times the real figure. Returns the range that such a
 * person means, or undefined when `range` is too low to be ambiguous.
 */
export function convertFromOldLek({ pay_min, pay_max }: PayRange): Required<PayRange> | undefined {
  if (pay_min === undefined || pay_max === undefined || pay_max < OLD_LEK_THRESHOLD_ALL) {
    return undefined;
  }
  const amounts = [pay_min, pay_max].map(convertAmount);
  return { pay_min: Math.min(...amounts), pay_max: Math.max(...amounts) };
}

/** An amount that would fall below the lowest valid pay is in new lek already. */
function convertAmount(amount: number): number {
  const convertedAmount = Math.round(amount / OLD_LEK_PER_NEW_LEK);
  return convertedAmount < MIN_PAY_ALL ? amount : convertedAmount;
}
