// Reads a webhook's body. Meta adds fields and kinds freely, so what is not understood is passed over.
import * as z from 'zod';
import { SECOND } from '#core/calendar-days.js';
import { phoneOfWhatsAppId } from '#core/whatsapp.js';

const listOf = (item) =>
  z
    .array(item.nullable().catch(null))
    .catch([])
    .transform((items) => items.filter(Boolean));
const maybe = (schema) => schema.nullable().catch(null);

const waId = maybe(z.string().regex(/^\d{6,20}$/));
const opaqueId = z.string().regex(/^[!-~]{1,256}$/);

const change = z.object({
  field: z.string().catch('messages'),
  value: z.object({
    metadata: maybe(z.object({ phone_number_id: z.string() })),
    contacts: listOf(z.object({ wa_id: waId, user_id: maybe(opaqueId) })),
    messages: listOf(
      z.object({
        from: waId,
        from_user_id: maybe(opaqueId),
        type: maybe(z.string()),
        timestamp: z.coerce.number().int(),
      }),
    ),
    statuses: listOf(
      z.object({
        id: opaqueId,
        status: z.enum(['sent', 'delivered', 'read', 'failed']),
        errors: listOf(z.object({ code: z.int32() })),
      }),
    ),
    event: maybe(z.string()),
    message_template_name: maybe(z.string()),
    message_template_language: maybe(z.string()),
  }),
});

const body = z
  .object({ entry: listOf(z.object({ changes: listOf(change) })) })
  .catch({ entry: [] });

function messagesOf({ messages, contacts }) {
  return (
    messages
      // A system message, such as a changed number, is not the customer writing.
      .filter(({ type }) => type !== 'system')
      .map((message) => {
        const contact = contacts.find(({ wa_id }) => wa_id === message.from);
        return {
          waId: message.from,
          waUserId: message.from_user_id ?? contact?.user_id ?? null,
          phone: message.from && phoneOfWhatsAppId(message.from),
          at: message.timestamp * SECOND,
        };
      })
      .filter((message) => message.waId || message.waUserId)
  );
}

/** The messages, delivery reports and template verdicts that concern this link's own number and template. */
export function eventsFor(link, json) {
  const changes = body.parse(json).entry.flatMap((entry) => entry.changes);
  const valuesOf = (field) =>
    changes.filter((change) => change.field === field).map(({ value }) => value);
  const ours = valuesOf('messages').filter(
    ({ metadata }) => metadata?.phone_number_id === link.phoneNumberId,
  );
  return {
    messages: ours.flatMap(messagesOf),
    statuses: ours.flatMap(({ statuses }) => statuses),
    templateVerdicts: valuesOf('message_template_status_update')
      .filter((value) => value.message_template_name === link.templateName)
      .filter(
        (value) => value.message_template_language?.replace('-', '_') === link.templateLanguage,
      )
      .map(({ event }) => event),
  };
}
