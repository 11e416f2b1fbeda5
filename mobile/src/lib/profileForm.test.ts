import { buildSeekerProfile } from '../../dev/testing/fixtures';
import { i18n } from '../i18n';
import {
  applyProfileDetails,
  createProfileFormSchema,
  createProfileFormValues,
  type ProfileFormValues,
} from './profileForm';

const { t } = i18n;

function parseForm(changes: Partial<ProfileFormValues>) {
  const values = { ...createProfileFormValues(buildSeekerProfile(), t), ...changes };
  return createProfileFormSchema(t).safeParse(values);
}

function listErrors(changes: Partial<ProfileFormValues>) {
  return parseForm(changes).error?.issues.map((issue) => issue.message) ?? [];
}

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-06-15T10:00:00Z') });
});

describe('the profile form', () => {
  it('requires only a name and a city', () => {
    const actual = listErrors(createProfileFormValues(null, t));

    expect(actual).toEqual(['Enter your name.', 'Choose your city.']);
  });

  it('refuses a name of spaces', () => {
    expect(listErrors({ full_name: '   ' })).toEqual(['Enter your name.']);
  });

  it('refuses a name of 81 characters', () => {
    expect(listErrors({ full_name: 'a'.repeat(81) })).toEqual(['Use at most 80 characters.']);
  });

  it.each(['e\u0308', '😀'])('counts "%s" as one character', (character) => {
    expect(listErrors({ full_name: character.repeat(80) })).toEqual([]);
  });

  it('accepts the birth year of someone who turns 16 this year', () => {
    expect(parseForm({ birth_year: ' 2011' }).data?.birth_year).toBe(2011);
  });

  it.each(['\u200E1998\u200F', '１９９８'])('reads the pasted birth year "%s"', (birthYear) => {
    expect(parseForm({ birth_year: birthYear }).data?.birth_year).toBe(1998);
  });

  it('refuses the birth year of someone under 16', () => {
    expect(listErrors({ birth_year: '2012' })).toEqual(['You must be at least 16 to use Zanat.']);
  });

  it.each(['98', '1919', '19988', '12.05.1998'])('refuses the birth year "%s"', (birthYear) => {
    const actual = listErrors({ birth_year: birthYear });

    expect(actual).toEqual(['Enter a year with four digits, like 1998.']);
  });

  it('reads the minimum pay as people type it', () => {
    expect(parseForm({ min_pay_all: '60.000 lekë' }).data?.min_pay_all).toBe(60_000);
  });

  it('names the cause of an invalid minimum pay', () => {
    expect(listErrors({ min_pay_all: '600€' })).toEqual(['Enter the amount in lek.']);
  });

  it.each(['en', 'sq'])('leaves an unedited profile unchanged in "%s"', (locale) => {
    const expected = buildSeekerProfile({
      birth_year: 2002,
      photo_key: 'photo',
      skills: ['Arkë'],
      desired_trades: [2, 5],
      desired_types: ['full'],
      min_pay_all: 60_000,
    });
    const values = createProfileFormValues(expected, i18n.getFixedT(locale));

    const actual = applyProfileDetails(expected, createProfileFormSchema(t).parse(values));

    expect(actual).toEqual(expected);
  });

  it('removes an optional value whose field was cleared', () => {
    const profile = buildSeekerProfile({ birth_year: 2002, min_pay_all: 60_000 });
    const values = { ...createProfileFormValues(profile, t), birth_year: '', min_pay_all: '' };

    const actual = applyProfileDetails(profile, createProfileFormSchema(t).parse(values));

    expect(actual).toEqual(buildSeekerProfile());
  });
});
