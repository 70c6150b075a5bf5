import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { toAsciiDigits } from './text.js';

/** A number as people type or paste it, as E.164; null if it cannot be dialled. */
export function readPhone(typed, country) {
  const text = toAsciiDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  // People write 00 for + even in countries whose exit code differs.
  const readings = [text, text.replace(/^\(?00/, '+')];
  return (
    readings
      .map((reading) => parsePhoneNumberFromString(reading, country ?? undefined))
      .find((phone) => phone?.isValid())?.number ?? null
  );
}

/** National form at home, international abroad. */
export function formatPhone(e164, country) {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === country ? phone.formatNational() : phone.formatInternational();
}
