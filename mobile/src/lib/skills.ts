import type { TFunction } from 'i18next';
import { z } from 'zod';

import { localeValues, type TradeId } from '../api/schema';
import { countCodePoints, normalizeText } from './text';

const MAX_SKILL_COUNT = 30;
const MAX_SKILL_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 12;
/** A single-line input replaces the line breaks of a pasted list, and keeps its bullets. */
const SKILL_SEPARATOR = /[,;\n\t•·|]/;
const LIST_MARKER = /^[-–*] /;

interface SkillsFormValues {
  skills: string[];
  /** Typed text that is not a tag yet. Commas separate several skills. */
  draft: string;
}

function splitSkills(text: string): string[] {
  return text
    .split(SKILL_SEPARATOR)
    .map((skill) => skill.replace(/\s+/g, ' ').trim().replace(LIST_MARKER, ''))
    .filter((skill) => normalizeText(skill) !== '');
}

/** Keeps the first of the skills that differ only in case or diacritics. */
function removeDuplicateSkills(skills: string[]): string[] {
  const keys = skills.map(normalizeText);
  return skills.filter((skill, index) => keys.indexOf(normalizeText(skill)) === index);
}

/** The output includes the draft's skills, so a save never loses typed text. */
export function createSkillsFormSchema(
  t: TFunction,
): z.ZodType<{ skills: string[] }, SkillsFormValues> {
  const draftSchema = z
    .string()
    .refine(
      (draft) => splitSkills(draft).every((skill) => countCodePoints(skill) <= MAX_SKILL_LENGTH),
      t('validation.tooLong', { maxLength: MAX_SKILL_LENGTH }),
    );

  return z
    .object({ skills: z.array(z.string()), draft: draftSchema })
    .transform(({ skills, draft }) => ({
      skills: removeDuplicateSkills([...skills, ...splitSkills(draft)]),
    }))
    .refine(({ skills }) => skills.length <= MAX_SKILL_COUNT, {
      path: ['draft'],
      error: t('profile.skills.tooMany', { maxCount: MAX_SKILL_COUNT }),
    });
}

/** Suggests the skills of `tradeIds`, then general ones. A draft searches those of every trade. */
export function suggestSkills(
  { skills, draft }: SkillsFormValues,
  tradeIds: readonly TradeId[],
  t: TFunction,
): string[] {
  if (skills.length >= MAX_SKILL_COUNT) {
    return [];
  }
  const { general, byTrade } = t('skillSuggestions', { returnObjects: true });
  const query = normalizeText(draft);
  const candidates = [
    ...tradeIds.flatMap((tradeId) => byTrade[tradeId - 1] ?? []),
    ...general,
    ...(query === '' ? [] : byTrade.flat()),
  ];
  const ownKeys = listSkillKeys(skills, t);

  return removeDuplicateSkills(candidates)
    .filter((skill) => normalizeText(skill).includes(query))
    .filter((skill) => !ownKeys.includes(normalizeText(skill)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** The normalized `skills`, with the other language's name of each that is also a suggestion. */
function listSkillKeys(skills: string[], t: TFunction): string[] {
  // Every language lists the same suggestions in the same order.
  const keyLists = localeValues.map((lng) => {
    const { general, byTrade } = t('skillSuggestions', { returnObjects: true, lng });
    return [...general, ...byTrade.flat()].map(normalizeText);
  });
  return skills.map(normalizeText).flatMap((skillKey) => {
    const index = Math.max(...keyLists.map((keys) => keys.indexOf(skillKey)));
    return keyLists.map((keys) => keys[index] ?? skillKey);
  });
}
