import { getCountries } from 'libphonenumber-js/max';
import * as z from 'zod';
import { languageOf } from '../../i18n.js';

const choices = z.object({
  countries: z.array(z.object({ code: z.string(), name: z.string() })),
  timeZones: z.array(z.string()),
});

function countriesIn(language) {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const { compare } = new Intl.Collator(language);
  return getCountries()
    .map((code) => ({ code, name: names.of(code) }))
    .sort((a, b) => compare(a.name, b.name));
}

/** Lists for Business Setup, which a phone's JavaScript engine cannot make. */
export async function publicRoutes(app) {
  app.get(
    '/choices',
    { schema: { summary: 'Countries and time zones to pick from', response: { 200: choices } } },
    async (request) => ({
      countries: countriesIn(languageOf(request)),
      timeZones: Intl.supportedValuesOf('timeZone'),
    }),
  );
}
