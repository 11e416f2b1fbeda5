const FILLER = ' dhe shërbime të përgjithshme për mikpritjen e bregdetit';

/** The `maxLength` in openapi.yaml of each response field that holds a name or a title. */
const MAX_LENGTH_BY_FIELD: Record<string, number> = {
  area: 60,
  employer: 80,
  full_name: 80,
  job_title: 80,
  location: 120,
  name: 80,
  seeker_name: 80,
  title: 80,
};

function padField(field: string, value: unknown): unknown {
  const maxLength = MAX_LENGTH_BY_FIELD[field];
  if (maxLength === undefined || typeof value !== 'string' || value === '') {
    return value;
  }
  return value.padEnd(maxLength, FILLER);
}

/** Each padded value keeps its beginning, so the same locator finds it in every variant. */
export function padNamesAndTitles(json: string): string {
  return JSON.stringify(JSON.parse(json, padField));
}
