const FILLER = ' dhe shërbime të përgjithshme për mikpritjen e bregdetit';
const MAX_TITLE_LENGTH = 80;

/** The `maxLength` in openapi.yaml of each response field that holds a name or a title. */
const MAX_LENGTH_BY_FIELD: Record<string, number> = {
  area: 60,
  employer: 80,
  full_name: 80,
  job_title: 80,
  location: 120,
  name: 80,
  seeker_name: 80,
  title: MAX_TITLE_LENGTH,
};

function padField(field: string, value: unknown): unknown {
  const maxLength = MAX_LENGTH_BY_FIELD[field];
  if (maxLength === undefined || typeof value !== 'string' || value === '') {
    return value;
  }
  return value.padEnd(maxLength, FILLER);
}

/** For text that reaches a page without passing through an API response. */
export function padTitle(title: string): string {
  return title.padEnd(MAX_TITLE_LENGTH, FILLER);
}

/** Each padded value keeps its beginning, so the same locator finds it in every variant. */
export function padNamesAndTitles(json: string): string {
  return JSON.stringify(JSON.parse(json, padField));
}
