import { i18n } from '../i18n';
import { createSkillsFormSchema, suggestSkills } from './skills';
import { TRADE_IDS } from './trades';

const BARISTA_TRADE_ID = 2;
const THIRTY_SKILLS = Array.from({ length: 30 }, (_, index) => `Skill ${index}`);

describe('the skills form', () => {
  const schema = createSkillsFormSchema(i18n.t);

  it.each([
    ' Latte art, Zgarë ,',
    'Latte  art;Zgarë',
    'Latte\u00A0art,\u200B,Zgarë',
    '• Latte art • Zgarë',
    '- Latte art\r\n- Zgarë',
  ])('splits the draft %j', (draft) => {
    const actual = schema.parse({ skills: ['Excel'], draft });

    expect(actual.skills).toEqual(['Excel', 'Latte art', 'Zgarë']);
  });

  it('ignores a skill that differs only in case and diacritics', () => {
    expect(schema.parse({ skills: ['Arkë'], draft: 'ARKE' }).skills).toEqual(['Arkë']);
  });

  it('refuses a skill of 41 characters', () => {
    const { error } = schema.safeParse({ skills: [], draft: 'a'.repeat(41) });

    expect(error?.issues).toMatchObject([{ message: 'Use at most 40 characters.' }]);
  });

  it('refuses a 31st skill', () => {
    const { error } = schema.safeParse({ skills: THIRTY_SKILLS, draft: 'Excel' });

    expect(error?.issues).toMatchObject([{ path: ['draft'] }]);
  });
});

describe('suggestSkills', () => {
  it('starts with the skills of the desired trades', () => {
    const actual = suggestSkills({ skills: [], draft: '' }, [BARISTA_TRADE_ID], i18n.t);

    expect(actual.slice(0, 2)).toEqual(['Espresso', 'Latte art']);
  });

  it('omits a skill that the CV has', () => {
    const actual = suggestSkills({ skills: ['espresso'], draft: '' }, [BARISTA_TRADE_ID], i18n.t);

    expect(actual).not.toContain('Espresso');
  });

  it('omits a skill that the CV has in the other language', () => {
    const actual = suggestSkills({ skills: ['Ekspres'], draft: '' }, [BARISTA_TRADE_ID], i18n.t);

    expect(actual).not.toContain('Espresso');
  });

  it('searches every trade for the draft', () => {
    const actual = suggestSkills({ skills: [], draft: 'weld' }, [BARISTA_TRADE_ID], i18n.t);

    expect(actual).toEqual(['Welding']);
  });

  it('suggests nothing when the CV has 30 skills', () => {
    expect(suggestSkills({ skills: THIRTY_SKILLS, draft: '' }, [], i18n.t)).toEqual([]);
  });

  it.each(['en', 'sq'])('has skills for every trade in "%s"', (locale) => {
    const actual = i18n.getFixedT(locale)('skillSuggestions.byTrade', { returnObjects: true });

    expect(actual).toHaveLength(TRADE_IDS.length);
  });
});
