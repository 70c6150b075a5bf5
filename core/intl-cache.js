const formats = new Map();

/** Building an Intl format costs about a hundred times as much as using one. */
export function dateFormat(locale, options) {
  const key = locale + JSON.stringify(options);
  if (!formats.has(key)) formats.set(key, new Intl.DateTimeFormat(locale, options));
  return formats.get(key);
}
