import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, URL } from 'node:url';
import { describe, expect, test } from 'vitest';
import { LANGUAGE_CODES } from './languages.js';
import { BUTTON_LIMIT } from './whatsapp.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (group, prefix) =>
  Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Every text of a language, by its full key. */
function textsOf(language) {
  const folder = join(root, 'core/locales', language);
  const read = (file) =>
    flatten(JSON.parse(readFileSync(join(folder, file), 'utf8')), `${basename(file, '.json')}:`);
  return Object.fromEntries(readdirSync(folder).flatMap(read));
}

const english = textsOf('en');
const englishKeys = [...new Set(Object.keys(english).map((key) => key.replace(PLURAL_FORM, '')))];
const placeholdersIn = (text) => [...new Set(text.match(/{{.*?}}|\$t\(.*?\)/g))].sort();

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const rules = new Intl.PluralRules(language);

  test('has every key, in every plural form, and no other', () => {
    const forms = rules.resolvedOptions().pluralCategories;
    const wanted = englishKeys.flatMap((key) =>
      key in english ? [key] : forms.map((form) => `${key}_${form}`),
    );
    const texts = textsOf(language);
    const missing = wanted.filter((key) => !texts[key]?.trim());
    expect({ missing, extra: Object.keys(texts).filter((key) => !wanted.includes(key)) }).toEqual({
      missing: [],
      extra: [],
    });
  });

  test('keeps every placeholder', () => {
    const numbers = Array.from({ length: 200 }, (_, number) => number);
    const wrong = Object.entries(textsOf(language)).filter(([key, text]) => {
      // A form that serves one number alone may spell it out.
      const isOneNumber =
        numbers.filter((number) => key.endsWith(`_${rules.select(number)}`)).length === 1;
      const needed = (source) =>
        placeholdersIn(source)
          .filter((name) => !isOneNumber || name !== '{{count}}')
          .join();
      return needed(text) !== needed(english[key.replace(PLURAL_FORM, '_other')] ?? '');
    });
    expect(wrong).toEqual([]);
  });

  test('fits what mail readers and WhatsApp expect', () => {
    const texts = textsOf(language);
    expect(texts['email:signIn.subject']).toMatch(/^{{code}}/);
    expect(texts['errors:field.typeDelete']).toContain('DELETE');
    // Meta refuses a template that starts or ends with its variable.
    expect(texts['whatsapp:onMyWay']).toMatch(/\p{L}.*\{\{business\}\}.*\p{L}/u);
    for (const key of ['whatsapp:formButton', 'whatsapp:trackButton'])
      expect(texts[key].length).toBeLessThanOrEqual(BUTTON_LIMIT);
  });
});

describe('the code', () => {
  const source = ['core', 'server', 'mobile/src']
    .flatMap((folder) =>
      readdirSync(join(root, folder), { recursive: true }).map((file) => join(root, folder, file)),
    )
    .filter((file) => /\.(jsx?|eta)$/.test(file) && !file.includes('.test.'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

  test('asks only for keys that exist', () => {
    const namespaces = [...new Set(englishKeys.map((key) => key.split(':')[0]))].join('|');
    const asked = source.match(new RegExp(`(?<=['"])(${namespaces}):[\\w.]+(?=['"])`, 'g'));
    expect(asked.length).toBeGreaterThan(100);
    expect(asked.filter((key) => !englishKeys.includes(key))).toEqual([]);
  });

  test('uses every key', () => {
    // These are looked up by their last part, from a code or by a page's script.
    const isUsed = (key) =>
      /^(errors|form|messages|tracking):/.test(key)
        ? new RegExp(`\\b${key.split(/[:.]/).at(-1)}\\b`).test(source)
        : source.includes(`'${key}'`) || source.includes(`"${key}"`);
    expect(englishKeys.filter((key) => !isUsed(key))).toEqual([]);
  });
});
