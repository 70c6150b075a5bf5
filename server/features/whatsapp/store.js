import { spellingsOf } from '#core/whatsapp.js';

export const DISCONNECTED = {
  status: 'disconnected',
  lastError: null,
  phoneNumberId: null,
  wabaId: null,
  displayNumber: null,
  sealedSecrets: null,
  templateName: null,
  templateLanguage: null,
  templateStatus: null,
};

const blankLink = (businessId) => ({ businessId, ...DISCONNECTED, autoReplyText: '', enabled: 1 });

export const findLink = async (db, businessId) =>
  (await db
    .selectFrom('whatsappLinks')
    .selectAll()
    .where('businessId', '=', businessId)
    .executeTakeFirst()) ?? blankLink(businessId);

export const findNumberOwner = async (db, phoneNumberId) =>
  (
    await db
      .selectFrom('whatsappLinks')
      .select('businessId')
      .where('phoneNumberId', '=', phoneNumberId)
      .executeTakeFirst()
  )?.businessId;

export const saveLink = (db, businessId, changes) =>
  db
    .insertInto('whatsappLinks')
    .values({ ...blankLink(businessId), ...changes })
    .onConflict((conflict) => conflict.column('businessId').doUpdateSet({ businessId, ...changes }))
    .execute();

/** Leaves a link alone that was disconnected or replaced in the meantime. */
export const updateLiveLink = (db, link, changes) =>
  db
    .updateTable('whatsappLinks')
    .set(changes)
    .where('businessId', '=', link.businessId)
    .where('sealedSecrets', '=', link.sealedSecrets)
    .execute();

export const findContact = (db, businessId, { phone, waId, waUserId }) =>
  db
    .selectFrom('whatsappContacts')
    .selectAll()
    .where('businessId', '=', businessId)
    .where((eb) =>
      eb.or([
        phone ? eb('phone', 'in', spellingsOf(phone)) : eb('waId', '=', waId ?? ''),
        eb('waUserId', '=', waUserId ?? ''),
      ]),
    )
    .orderBy('lastMessageAt', 'desc')
    .executeTakeFirst();

export const saveContact = (db, contact) =>
  db
    .insertInto('whatsappContacts')
    .values(contact)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(contact))
    .execute();

export const markOwedReply = (db, id) =>
  db.updateTable('whatsappContacts').set({ isOwedReply: 1 }).where('id', '=', id).execute();

export const deleteContacts = (db, businessId, phone) =>
  db
    .deleteFrom('whatsappContacts')
    .where('businessId', '=', businessId)
    .where('phone', 'in', spellingsOf(phone))
    .execute();

export const addSend = (db, send) => db.insertInto('whatsappSends').values(send).execute();

/** Records a message's fate, and gives its send. A failure is final, so it is reported once. */
export const updateSend = (db, businessId, messageId, changes) =>
  db
    .updateTable('whatsappSends')
    .set(changes)
    .where('businessId', '=', businessId)
    .where('messageId', '=', messageId)
    .where('status', '!=', 'failed')
    .returningAll()
    .executeTakeFirst();

export async function deleteHistoryBefore(db, at) {
  await db.deleteFrom('whatsappContacts').where('lastMessageAt', '<', at).execute();
  await db.deleteFrom('whatsappSends').where('createdAt', '<', at).execute();
}
