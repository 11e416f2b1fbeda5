import { buildSeekerProfile } from '../../dev/testing/fixtures';
import type { Locale, SeekerProfile } from '../api/schema';
import { i18n } from '../i18n';
import { buildCvDocument } from './cvDocument';

const PHONE = '+355692123456';
const MARKUP = '<script>alert("x")</script>';
const EXPERIENCE = { title: 'Bariste', employer: 'Kafe Era', start_month: '2025-05-01' };

function buildDocument(profile: Partial<SeekerProfile>, locale: Locale = 'en') {
  const content = { profile: buildSeekerProfile(profile), phone: PHONE };
  return buildCvDocument(content, locale, i18n.getFixedT(locale));
}

describe('buildCvDocument', () => {
  it.each([
    ['name', { full_name: MARKUP }],
    ['job title', { experiences: [{ ...EXPERIENCE, title: MARKUP }] }],
    ['employer', { experiences: [{ ...EXPERIENCE, employer: MARKUP }] }],
    ['skill', { skills: [MARKUP] }],
  ])('escapes markup in the %s', (_, profile) => {
    const { html } = buildDocument(profile);

    expect(html).not.toContain('<script');
    expect(html).toContain('&#60;script&#62;');
  });

  it('omits the sections that have no entries', () => {
    expect(buildDocument({}).html).not.toContain('<section');
  });

  it('is written in the given language', () => {
    const { html } = buildDocument({ experiences: [EXPERIENCE] }, 'sq');

    expect(html).toContain('Përvoja e punës');
    expect(html).toContain('Tiranë');
  });

  it('does not disclose the minimum pay', () => {
    expect(buildDocument({ min_pay_all: 73_000 }).html).not.toMatch(/73.?000/);
  });

  it('embeds the photo', () => {
    const photoDataUri = 'data:image/jpeg;base64,AAAA';
    const content = { profile: buildSeekerProfile(), phone: PHONE, photoDataUri };

    const { html } = buildCvDocument(content, 'en', i18n.t);

    expect(html).toContain(`<img alt="" src="${photoDataUri}">`);
  });

  it.each([
    ['Elira Hoxha', '<h1>'],
    ['Maria-Aleksandra Gjergjindreaj', '<h1 class="small">'],
  ])('sets the name "%s" in %s', (fullName, expected) => {
    expect(buildDocument({ full_name: fullName }).html).toContain(expected + fullName);
  });

  it.each([
    ['Ermal Çelë', 'CV-Ermal-Çelë.pdf'],
    ['../Ana: "B"/C?', 'CV-Ana-B-C.pdf'],
    ['😀', 'CV.pdf'],
    ['a'.repeat(80), `CV-${'a'.repeat(57)}.pdf`],
  ])('names the file of "%s" %s', (fullName, expected) => {
    expect(buildDocument({ full_name: fullName }).fileName).toBe(expected);
  });
});
