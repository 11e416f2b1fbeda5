import type { TFunction } from 'i18next';

import type { Experience, Locale, SeekerProfile } from '../api/schema';
import type { PdfDocument } from '../dependencies';
import { getCityName } from './cities';
import { CV_DOCUMENT_STYLE, PAGE_MARGIN_PT } from './cvDocumentStyle';
import { formatExperiencePeriod, formatLanguage } from './cvFormat';
import { formatMonth } from './dateFormat';
import { formatPhoneNumber } from './phone';
import { capitalizeText, countCodePoints, joinDetails } from './text';
import { getTradeName } from './trades';

/** Keeps a file name under 255 bytes, at up to 4 bytes a code point. */
const MAX_FILE_STEM_LENGTH = 60;
/** A longer name would wrap beside the photo at the full heading size. */
const MAX_LARGE_NAME_LENGTH = 24;

interface CvDocumentContent {
  profile: SeekerProfile;
  /** In E.164. */
  phone: string;
  /** A `data:` URI, since the print engine cannot read local files or send the session token. */
  photoDataUri?: string;
}

export function buildCvDocument(
  content: CvDocumentContent,
  locale: Locale,
  t: TFunction,
): PdfDocument {
  const { profile } = content;
  const languages = profile.languages.map((language) => formatLanguage(language, t));
  const html = `<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8">
        <title>CV ${escapeHtml(profile.full_name)}</title>
        <style>${CV_DOCUMENT_STYLE}</style>
      </head>
      <body>
        ${renderHeader(content, locale, t)}
        ${renderPersonalDetails(content, locale, t)}
        ${renderExperienceSection(profile.experiences, t)}
        ${renderTagSection(t('cv.skills'), profile.skills)}
        ${renderTagSection(t('cv.languages'), languages)}
      </body>
    </html>`;

  return { html, fileName: buildFileName(profile.full_name), marginPt: PAGE_MARGIN_PT };
}

/** "CV-Elira-Hoxha.pdf". */
function buildFileName(fullName: string): string {
  const words = fullName.match(/[\p{L}\p{N}]+/gu) ?? [];
  const codePoints = Array.from(['CV', ...words].join('-'));
  return `${codePoints.slice(0, MAX_FILE_STEM_LENGTH).join('')}.pdf`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderHeader(
  { profile, photoDataUri }: CvDocumentContent,
  locale: Locale,
  t: TFunction,
): string {
  const headline = joinDetails(profile.desired_trades.map((id) => getTradeName(id, locale)));
  const isNameLong = countCodePoints(profile.full_name) > MAX_LARGE_NAME_LENGTH;
  return `<header>
      <div>
        <p class="overline">${t('cv.document.title')}</p>
        <h1${isNameLong ? ' class="small"' : ''}>${escapeHtml(profile.full_name)}</h1>
        <p class="headline">${escapeHtml(headline)}</p>
      </div>
      ${photoDataUri ? `<img alt="" src="${escapeHtml(photoDataUri)}">` : ''}
    </header>`;
}

function renderPersonalDetails(
  { profile, phone }: CvDocumentContent,
  locale: Locale,
  t: TFunction,
): string {
  const items = [
    { label: t('cv.document.phone'), value: formatPhoneNumber(phone) },
    { label: t('cv.document.city'), value: getCityName(profile.city_id, locale) },
    { label: t('cv.document.birthYear'), value: String(profile.birth_year ?? '') },
  ]
    .filter(({ value }) => value !== '')
    .map(({ label, value }) => `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`);
  return `<dl>${items.join('')}</dl>`;
}

function renderExperienceSection(experiences: Experience[], t: TFunction): string {
  if (experiences.length === 0) {
    return '';
  }
  const items = experiences.map(
    (experience) => `<li>
      <div>
        <h3>${escapeHtml(experience.title)}</h3>
        <p class="detail">${escapeHtml(experience.employer)}</p>
      </div>
      <p class="detail">${capitalizeText(formatExperiencePeriod(experience, t, formatMonth))}</p>
    </li>`,
  );
  return `<section>
      <h2>${t('cv.document.experience')}</h2>
      <ul class="entries">${items.join('')}</ul>
    </section>`;
}

function renderTagSection(title: string, tags: string[]): string {
  if (tags.length === 0) {
    return '';
  }
  const items = tags.map((tag) => `<li>${escapeHtml(tag)}</li>`);
  return `<section class="unbroken">
      <h2>${title}</h2>
      <ul class="tags">${items.join('')}</ul>
    </section>`;
}
