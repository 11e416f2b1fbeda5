import referenceData from '../api/referenceData.json';
import type { TradeId } from '../api/schema';
import { normalizeText } from './text';

/** Albanian joins "assistant" and "head" to the role: ndihmëskuzhinier, kryebarist. */
const RANK_PREFIX = /^(ndihmes|krye)/;
/** Gender, number and case endings without diacritics, the suffix -ist, and the English plural. */
const ENDING = /^(ist)?(|a|e|es|et|eve|ja|i|in|it|nj|u|s)$/;

/** Returns the trade of the first role that `title` names, in Albanian or English. */
export function suggestTradeId(title: string): TradeId | undefined {
  return normalizeText(title)
    .split(/[^a-z]+/)
    .map((word) => findTradeId(word.replace(RANK_PREFIX, '')))
    .find((tradeId) => tradeId !== undefined);
}

function findTradeId(word: string): TradeId | undefined {
  const group = referenceData.synonym_groups.find(({ terms }) =>
    terms.some((term) => word.startsWith(term) && ENDING.test(word.slice(term.length))),
  );
  return group?.trade_id;
}
