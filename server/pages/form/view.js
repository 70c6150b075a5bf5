import { formatDay, isolate } from '#core/format.js';
import { JOB_LIMITS } from '#core/job-limits.js';
import { offeredDays } from '#core/schemas/request.js';
import { catalogue } from '../../i18n.js';
import { readerOf } from '../shared/render.js';

const pick = (texts, keys) => Object.fromEntries(keys.map((key) => [key, texts[key]]));

/** Only the texts that the script shows, in the reader's language. */
const scriptTexts = (language) => ({
  ...pick(catalogue(language, 'form'), [
    'approximate',
    'searching',
    'noMatch',
    'found',
    'searchFailed',
    'removePhoto',
    'sending',
    'offline',
    'sendFailed',
  ]),
  ...pick(catalogue(language, 'errors').field, [
    'required',
    'tooLong',
    'pickAddress',
    'pickDay',
    'photoTooLarge',
    'photoOneTooMany',
  ]),
  invalid: catalogue(language, 'errors').code.invalid,
});

/** Sends the form as plain HTML that works by itself: blank, with `errors` and `suggestions`, or `isSent`. */
export async function sendForm({ pages, clock, links, adapters: { geo } }, reply, business, state) {
  const { t, language, locale } = readerOf(reply.request, business);
  const [example] = geo.region.isDemo ? await geo.places.sample(1, 1) : [];
  const intro = business.formIntro || t('form:intro');
  return pages.send(reply, 'form', {
    business,
    title: t('form:title', { business: business.name }),
    description: intro,
    url: links.form(business),
    view: {
      errors: {},
      suggestions: [],
      ...state,
      intro,
      named: { business: isolate(business.name) },
      requestLimit: JOB_LIMITS.request,
      source: example
        ? t('form:demoTown', { example: isolate(example.text.split(',')[0]) })
        : t('form:credit'),
      days: offeredDays(business, clock.now()).map((day) => ({
        day,
        weekday: formatDay(day, locale, 'weekday'),
        date: formatDay(day, locale, 'dayAndMonth'),
      })),
    },
    data: { slug: business.formSlug, texts: scriptTexts(language) },
  });
}
