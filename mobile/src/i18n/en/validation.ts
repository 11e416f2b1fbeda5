export const validation = {
  required: 'Fill this in.',
  tooLong: 'Use at most {{maxLength}} characters.',
  phone: {
    empty: 'Enter your phone number.',
    invalidCharacters: 'Use digits only, like 69 123 4567.',
    foreign: 'Zanat works with Albanian numbers (+355) only.',
    notMobile: 'Enter a mobile number, like 69 123 4567.',
    tooShort: 'That number is too short. It has 9 digits after +355.',
    tooLong: 'That number is too long. It has 9 digits after +355.',
  },
  pay: {
    empty: 'Enter an amount.',
    foreignCurrency: 'Enter the amount in lek.',
    oldLek: 'Enter the amount in new lek.',
    notMonthly: 'Enter the pay for one month.',
    negative: 'The amount can’t be negative.',
    range: 'Enter one amount here, not a range.',
    notANumber: 'Enter the amount in digits, like 60,000.',
    fractional: 'Enter whole lek, without decimals.',
    tooLow: 'Enter at least 10,000 ALL a month.',
    tooHigh: 'Enter at most 2,000,000 ALL a month.',
  },
};
