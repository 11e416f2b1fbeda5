import type { TFunction } from 'i18next';

const MIN_DISTANCE_KM = 0.1;
const WHOLE_DISTANCE_FROM_KM = 10;

/** "60,000" in English and "60 000" in Albanian. */
export function formatInteger(value: number, t: TFunction): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, t('format.groupSeparator'));
}

/** "1.2 km" below 10 km, and "31 km" from there. */
export function formatDistance(distanceKm: number, t: TFunction): string {
  const fractionDigits = distanceKm < WHOLE_DISTANCE_FROM_KM ? 1 : 0;
  const roundedKm = Number(Math.max(distanceKm, MIN_DISTANCE_KM).toFixed(fractionDigits));
  return `${String(roundedKm).replace('.', t('format.decimalSeparator'))}\u00A0km`;
}
