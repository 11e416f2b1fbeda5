import { convertFromOldLek } from './oldLek';

it('finds nothing ambiguous below 300,000', () => {
  expect(convertFromOldLek({ pay_min: 200_000, pay_max: 299_999 })).toBeUndefined();
});

it('divides both amounts by ten from 300,000', () => {
  const actual = convertFromOldLek({ pay_min: 250_000, pay_max: 300_000 });

  expect(actual).toEqual({ pay_min: 25_000, pay_max: 30_000 });
});

it('keeps a minimum that can only be in new lek', () => {
  const actual = convertFromOldLek({ pay_min: 60_000, pay_max: 800_000 });

  expect(actual).toEqual({ pay_min: 60_000, pay_max: 80_000 });
});

it('keeps the converted amounts in ascending order', () => {
  const actual = convertFromOldLek({ pay_min: 90_000, pay_max: 500_000 });

  expect(actual).toEqual({ pay_min: 50_000, pay_max: 90_000 });
});
