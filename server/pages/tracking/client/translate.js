import { fill } from '../../shared/client/page-data.js';

/** The part of i18next's `t` that this page uses, at a hundredth of its weight. */
export function createTranslator(messages, locale) {
  const plurals = new Intl.PluralRules(locale);
  const find = (key) => key.split('.').reduce((group, name) => group[name], messages);

  return function t(fullKey, values = {}) {
    const key = fullKey.replace('tracking:', '');
    if (values.count === undefined) return fill(find(key), values);
    return fill(find(`${key}_${plurals.select(values.count)}`) ?? find(`${key}_other`), values);
  };
}
