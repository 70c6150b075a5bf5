const ENGLISH_STYLE = ['AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'PH', 'SG', 'US', 'ZA'];
const FRENCH_STYLE = ['DZ', 'FR', 'LU', 'MA', 'MC', 'MY', 'SA', 'TH', 'TN', 'VN'];

// For extracts that never name their country.
const TELLING_NAMES = [
  ['GB', / (road|street|avenue|lane|drive|close|court|way)$/i],
  ['FR', /^(rue|chemin|impasse|allée|avenue|boulevard|route) /i],
];
const TELLING_SHARE = 0.3;

/** Works out whether the region writes "12 Tansy Row, Town AB1" or "Landstrasse 12, 9490 Town". */
export function createStyleGuesser() {
  const countries = new Map();
  const telling = TELLING_NAMES.map(([country, pattern]) => ({ country, pattern, count: 0 }));
  let roads = 0;

  return {
    seeCountry(code) {
      if (/^[A-Z]{2}$/.test(code)) countries.set(code, (countries.get(code) ?? 0) + 1);
    },
    seeRoad(name) {
      roads += 1;
      for (const sign of telling) if (sign.pattern.test(name)) sign.count += 1;
    },
    result() {
      const country =
        [...countries].sort(([, a], [, b]) => b - a)[0]?.[0] ??
        telling.find(({ count }) => count > roads * TELLING_SHARE)?.country;
      const postcodeLast = ENGLISH_STYLE.includes(country);
      const numberFirst = postcodeLast || FRENCH_STYLE.includes(country);
      return { numberFirst: Number(numberFirst), postcodeLast: Number(postcodeLast) };
    },
  };
}
