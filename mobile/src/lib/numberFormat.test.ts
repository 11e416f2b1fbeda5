import { i18n } from '../i18n';
import { formatDistance } from './numberFormat';

it.each([
  [0.01, '0.1'],
  [1.24, '1.2'],
  [2, '2'],
  [9.96, '10'],
  [30.6, '31'],
])('rounds a distance of %d km to %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm, i18n.getFixedT('en'))).toBe(`${expected}\u00A0km`);
});

it('uses a decimal comma in Albanian', () => {
  expect(formatDistance(1.2, i18n.getFixedT('sq'))).toBe('1,2\u00A0km');
});
