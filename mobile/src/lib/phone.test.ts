import { formatPhoneNumber, parsePhoneNumber } from './phone';

describe('parsePhoneNumber', () => {
  const expected = { isValid: true, value: '+355692123456' };

  it.each([
    '069 212 3456',
    '069 21 23 456',
    '692123456',
    '+355 69 212 3456',
    '+355 (0) 69 212 3456',
    '+3550692123456',
    '00355692123456',
    '355692123456',
    '069/2123456',
    '069-212-3456',
  ])('converts "%s" to E.164', (input) => {
    expect(parsePhoneNumber(input)).toEqual(expected);
  });

  it.each([
    ['non-breaking spaces', '069\u00A0212\u00A03456'],
    ['narrow spaces', '069\u202F212\u20093456'],
    ['direction embeddings', '\u202A+355 69 212 3456\u202C'],
    ['direction marks and isolates', '\u200E\u2066+355692123456\u2069'],
    ['non-breaking hyphens', '069\u2011212\u20113456'],
    ['full-width characters', '＋３５５ ６９ ２１２ ３４５６'],
    ['dots', '069.212.3456'],
    ['a tel: scheme', 'tel:+355692123456'],
    ['a trailing line break', '0692123456\n'],
  ])('accepts a pasted number with %s', (_description, input) => {
    expect(parsePhoneNumber(input)).toEqual(expected);
  });

  it.each([
    ['', 'empty'],
    ['04 222 3456', 'notMobile'],
    ['+39 333 123 4567', 'foreign'],
    ['0030 692 123 456', 'foreign'],
    ['+692123456', 'foreign'],
    ['069 212 345', 'tooShort'],
    ['+355', 'tooShort'],
    ['069 212 34567', 'tooLong'],
    ['069 212 345O', 'invalidCharacters'],
    ['069+2123456', 'invalidCharacters'],
  ])('refuses "%s" with the cause %s', (input, cause) => {
    expect(parsePhoneNumber(input)).toEqual({ isValid: false, cause });
  });
});

describe('formatPhoneNumber', () => {
  it('groups the digits with non-breaking spaces', () => {
    expect(formatPhoneNumber('+355692123456')).toBe('+355\u00A069\u00A0212\u00A03456');
  });
});
