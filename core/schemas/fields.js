import * as z from 'zod';
import { readPhone } from '../phone.js';
import { characterCount, tidyLine, tidyParagraphs } from '../text.js';
import { because } from '../validation.js';

const limited = (tidy, limit) =>
  z
    .string()
    .overwrite(tidy)
    .refine((text) => characterCount(text) <= limit, because('tooLong', { limit }));

export const line = (limit) => limited(tidyLine, limit);
export const paragraphs = (limit) => limited(tidyParagraphs, limit);

export const required = (text) => text.refine(Boolean, because('required'));

/** Left empty, it is stored as null; left out, it stays as it was. */
export const blankable = (text) => text.transform((value) => value || null).nullish();

/** An app's form starts with '' where the API has null. */
export const orEmpty = (schema) =>
  z.preprocess((value) => (value === '' ? null : value), schema.nullable()).optional();

export const uuid = z.guid().toLowerCase();
export const day = z.iso.date().refine((value) => value >= '1900' && value < '3000');
export const time = z.iso.time({ precision: -1 });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });
export const idParams = z.object({ id: uuid });

/** A phone as typed. Reading it needs the business's country: see `phoneIn`. */
export const typedPhone = line(40);

/** Adds the reading of a typed phone, giving E.164. An empty one stays empty. */
export const phoneIn = (country, typed = typedPhone) =>
  typed
    .refine((text) => !text || readPhone(text, country), because('phone'))
    .transform((text) => text && readPhone(text, country));

export const hexColor = z
  .string()
  .overwrite(
    (text) =>
      `#${text
        .trim()
        .replace(/^#/, '')
        .replace(/^(\w)(\w)(\w)$/, '$1$1$2$2$3$3')
        .toUpperCase()}`,
  )
  .refine((text) => /^#[0-9A-F]{6}$/.test(text), because('color'));
