import { readPhone } from './phone.js';

export const AUTO_REPLY_LIMIT = 1000;

/** WhatsApp's own limit, which is shorter than the form's. */
export const BUTTON_LIMIT = 20;

/** A label as WhatsApp will accept it. */
export function buttonLabel(label) {
  if (label.length <= BUTTON_LIMIT) return label;
  // The cut may split an emoji; its first half is dropped.
  return `${label
    .slice(0, BUTTON_LIMIT - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()}…`;
}

/** The dialable number behind a WhatsApp id, which may lack Brazil's ninth digit or keep Mexico's old 1. */
export const phoneOfWhatsAppId = (waId) =>
  readPhone(`+${waId.replace(/^(55\d\d)([6-9]\d{7})$/, '$19$2').replace(/^521(\d{10})$/, '52$1')}`);

/** The ways one person's number may be stored: Argentine mobiles are written with and without a 9. */
export function spellingsOf(phone) {
  const argentine = /^\+549?(\d{10})$/.exec(phone)?.[1];
  return argentine ? [`+549${argentine}`, `+54${argentine}`] : [phone];
}
