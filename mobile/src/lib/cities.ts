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

/** Returns the cities whose name contains every word of `query`, prefix matches first. */
export function searchCities(query: string): City[] {
  const stems = splitFoldedWords(query).map((word) => word.replace(DEFINITE_ENDING, '$1'));
  const [firstStem = ''] = stems;
  const matches = CITIES.filter((city) =>
    getSearchNames(city).some((name) => stems.every((stem) => name.includes(stem))),
  );
  const prefixMatches = matches.filter((city) =>
    getSearchNames(city).some((name) => name.startsWith(firstStem)),
  );
  return [...new Set([...prefixMatches, ...matches])];
}

function getSearchNames(city: City): string[] {
  // The definite form of a name in -ër or -ëz drops the ë: Shkodra, Kamza.
  const definiteStem = city.name_sq.replace(/ë([rz])$/, '$1');
  return [city.name_sq, city.name_en, definiteStem].map((name) => splitFoldedWords(name).join(''));
}

/** Also folds informal spellings: w for ë, ch for ç, and a single letter for rr or ll. */
function splitFoldedWords(text: string): string[] {
  const foldedText = normalizeText(text)
    .replaceAll('w', 'e')
    .replaceAll('ch', 'c')
    .replace(/([lr])\1/g, '$1');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}
