import referenceData from '../api/referenceData.json';
import type { CityId, Locale } from '../api/schema';
import { normalizeText } from './text';

export type City = (typeof referenceData.cities)[number];

/** The eight main cities, then the other towns in alphabetical order. */
export const CITIES: readonly City[] = referenceData.cities;

/** Returns undefined for an id that only a newer server knows. */
export function findCity(cityId: CityId): City | undefined {
  return CITIES.find((city) => city.id === cityId);
}

export function getCityName(cityId: CityId, locale: Locale): string {
  return findCity(cityId)?.[`name_${locale}`] ?? '';
}

/** The definite form changes or adds the last vowel: Vlorë and Vlora, Durrës and Durrësi. */
const DEFINITE_ENDING = /(...)[aiu]$/;

/** Returns the cities whose name in either language contains `query`, prefix matches first. */
export function searchCities(query: string): City[] {
  const stem = normalizeText(query).replace(DEFINITE_ENDING, '$1');
  const matches = CITIES.filter((city) => getSearchNames(city).some((name) => name.includes(stem)));
  const prefixMatches = matches.filter((city) =>
    getSearchNames(city).some((name) => name.startsWith(stem)),
  );
  return [...new Set([...prefixMatches, ...matches])];
}

function getSearchNames(city: City): string[] {
  // The definite form of a name in -ër drops the ë: Shkodër and Shkodra.
  return [city.name_sq, city.name_en, city.name_sq.replace(/ër$/, 'r')].map(normalizeText);
}
