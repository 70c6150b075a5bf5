import * as z from 'zod';
import { LANGUAGE_CODES } from '../languages.js';
import { toAsciiDigits } from '../text.js';
import { because } from '../validation.js';
import { line, required } from './fields.js';

const ADDRESS = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\..+/);

export const email = required(line(254))
  .toLowerCase()
  .refine((text) => ADDRESS.safeParse(text).success, because('email'));

export const signInCode = z
  .string()
  .max(40)
  .overwrite((text) => toAsciiDigits(text).replace(/[\s-]/g, ''))
  .refine((text) => /^\d{6}$/.test(text), because('code'));

export const codeRequest = z.object({ email, language: z.enum(LANGUAGE_CODES).optional() });

export const codeAttempt = z.object({ email, code: signInCode });

export const deletionConfirmation = z.object({
  confirm: line(20).refine((text) => text === 'DELETE', because('typeDelete')),
});
