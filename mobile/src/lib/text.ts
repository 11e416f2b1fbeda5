/** Soft hyphen, zero-width space, word joiner, direction marks and the BOM. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Emoji sequences need these, so stored text keeps them. */
const JOINERS = /\u200C|\u200D/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Prepares typed or pasted `text` for storage: NFC, trimmed and without invisible characters. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(cleanText(text)).length;
}

/**
 * Folds `text` for comparison and parsing: lower case, no diacritics or invisible characters,
 * ASCII in place of full-width forms, and single plain spaces.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(JOINERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Short facts about one thing. Empty ones are omitted. */
export type Details = readonly (string | undefined | false)[];

export function listDetails(details: Details): string[] {
  return details.flatMap((detail) => detail || []);
}

/** Joins `details` with a middle dot: "Kafe Era · Tirana · 1.2 km". */
export function joinDetails(details: Details): string {
  return listDetails(details).join(' · ');
}

/** As in "Transporti i Veriut". */
const LINKING_WORDS = ['i', 'e', 'të', 'së', 'dhe'];

/** Returns the first letter or digit of the first two main words of `name`, in upper case. */
export function getInitials(name: string): string {
  return name
    .normalize('NFC')
    .split(/\s+/)
    .filter((word) => !LINKING_WORDS.includes(word))
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Selects one of `items` from a hash of `key`, so that a key always gets the same item. */
export function selectByHash<Item>(items: readonly [Item, ...Item[]], key: string): Item {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * 31 + key.charCodeAt(index)) >>> 0;
  }
  return items[hash % items.length] ?? items[0];
}
