import * as z from 'zod';
import { AUTO_REPLY_LIMIT } from '../whatsapp.js';
import { line, paragraphs } from './fields.js';

export const WHATSAPP_CREDENTIALS = ['phoneNumberId', 'wabaId', 'accessToken', 'appSecret'];

// Ids go into addresses, and the token into a header.
const graphId = line(64).regex(/^[\w-]*$/);
const secret = (limit) =>
  line(limit)
    .overwrite((text) => text.replace(/^Bearer /i, ''))
    .regex(/^[!-~]*$/);

/** Any subset. A credential that is blank or left out keeps its stored value. */
export const whatsappChanges = z
  .object({
    phoneNumberId: graphId,
    wabaId: graphId,
    accessToken: secret(2000),
    appSecret: secret(200),
    autoReplyText: paragraphs(AUTO_REPLY_LIMIT),
    enabled: z.boolean(),
  })
  .partial();
