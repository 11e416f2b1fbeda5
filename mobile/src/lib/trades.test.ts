import { getTradeCover } from './tradeCovers';
import { getTradeIcon, listTradeOptions, TRADE_IDS } from './trades';

it('lists the leading trades first and every trade once', () => {
  const actual = listTradeOptions('en', [5, 2]).map((option) => option.value);

  expect(actual).toEqual([5, 2, 1, 3, 4, 6, 7, 8, 9, 10]);
});

it('has a distinct icon for every trade', () => {
  expect(new Set(TRADE_IDS.map(getTradeIcon)).size).toBe(TRADE_IDS.length);
});

it('has a cover for every trade', () => {
  expect(TRADE_IDS.map((tradeId) => getTradeCover(tradeId, 'job-id'))).not.toContain(undefined);
});
