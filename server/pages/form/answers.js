import { randomUUID } from 'node:crypto';

const TEXTS = ['name', 'phone', 'address', 'placeId', 'unit', 'accessNotes', 'request'];
const TICKED = ['on', 'true', '1', 'yes'];

/** The form's answers, from its fields (URLSearchParams). The link may bring a phone and say where it came from. */
export const readAnswers = (fields, link) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, fields.get(name) ?? ''])),
  id: fields.get('id') || randomUUID(),
  preferredDays: fields.getAll('preferredDays'),
  whatsappOptIn: TICKED.includes(fields.get('whatsappOptIn')),
  source: (fields.get('via') ?? link.via) === 'whatsapp' ? 'whatsapp' : 'form',
});

/** A plus sign that nobody encoded arrives as a space. */
export const blankAnswers = (link) =>
  readAnswers(new URLSearchParams({ phone: link.phone.replace(/^ (?=\d)/, '+') }), link);
