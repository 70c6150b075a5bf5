// Any word with a digit, and the two letters that follow a Dutch one.
const POSTCODE = /\S*\d\S*( [A-Z]{2}\b)?/g;

/** A suggested address without its postcode. A typed one may end in anything. */
export function shortAddress({ addressText, placeId }) {
  const parts = addressText.split(', ');
  if (!placeId || parts.length < 2) return addressText;
  const town = parts.pop().replace(POSTCODE, '').trim();
  return [...parts, town].filter(Boolean).join(', ');
}
