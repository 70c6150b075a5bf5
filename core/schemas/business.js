import { isSupportedCountry } from 'libphonenumber-js/max';
import * as z from 'zod';
import { isTimeZone } from '../calendar-days.js';
import { DEFAULT_COLORS } from '../colors.js';
import { LANGUAGE_CODES } from '../languages.js';
import { because } from '../validation.js';
import { blankable, hexColor, line, paragraphs, point, required, typedPhone } from './fields.js';

export const BUSINESS_LIMITS = {
  name: 60,
  trade: 60,
  formIntro: 500,
  formButtonLabel: 30,
  formHint: 200,
};

const LINK_CHANNELS = ['share', 'sms', 'whatsapp'];

/** Empty form texts fall back to the catalogue, in each customer's language. */
export const BUSINESS_DEFAULTS = {
  ...DEFAULT_COLORS,
  trade: null,
  language: 'en',
  timeZone: 'UTC',
  country: null,
  phone: null,
  homeArea: null,
  formIntro: '',
  formButtonLabel: '',
  formHint: '',
  formDaysAhead: 14,
  linkChannel: 'share',
  emailAlerts: true,
};

/** Any subset: fields left out are kept. A new business needs its name. */
export const businessChanges = z
  .object({
    name: required(line(BUSINESS_LIMITS.name)),
    trade: blankable(line(BUSINESS_LIMITS.trade)),
    primaryColor: hexColor,
    accentColor: hexColor,
    language: z.enum(LANGUAGE_CODES),
    timeZone: line(64).refine(isTimeZone, because('timeZone')),
    country: line(2).toUpperCase().refine(isSupportedCountry, because('country')).nullable(),
    phone: blankable(typedPhone),
    homeArea: point.extend({ text: line(300) }).nullable(),
    formIntro: paragraphs(BUSINESS_LIMITS.formIntro),
    formButtonLabel: line(BUSINESS_LIMITS.formButtonLabel),
    formHint: line(BUSINESS_LIMITS.formHint),
    formDaysAhead: z.int().min(7).max(30),
    linkChannel: z.enum(LINK_CHANNELS),
    emailAlerts: z.boolean(),
  })
  .partial();

/** As it is typed from the side of a van. */
export const formSlug = z
  .string()
  .toLowerCase()
  .regex(/^[a-z0-9-]{1,60}$/);
