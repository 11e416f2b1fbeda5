import * as en from './en';
import * as sq from './sq';

/** Returns "key: placeholder" for each distinct placeholder of every message in `resource`. */
function listPlaceholders(resource: object, keyPrefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{\w+}}/g))].map((name) => `${keyPrefix}${key}: ${name}`)
      : listPlaceholders(value, `${keyPrefix}${key}.`),
  );
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(sq).sort()).toEqual(listPlaceholders(en).sort());
});
