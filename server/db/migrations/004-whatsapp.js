import { belongsTo, notNull, primaryKey } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('whatsappLinks')
    .addColumn('businessId', 'text', (column) => belongsTo('businesses')(column).primaryKey())
    .addColumn('status', 'text', notNull)
    .addColumn('lastError', 'text')
    .addColumn('phoneNumberId', 'text', (column) => column.unique())
    .addColumn('wabaId', 'text')
    .addColumn('displayNumber', 'text')
    .addColumn('sealedSecrets', 'text')
    .addColumn('autoReplyText', 'text', notNull)
    .addColumn('enabled', 'integer', notNull)
    .addColumn('templateName', 'text')
    .addColumn('templateLanguage', 'text')
    .addColumn('templateStatus', 'text')
    .execute();

  await schema
    .createTable('whatsappContacts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', belongsTo('businesses'))
    .addColumn('phone', 'text')
    .addColumn('waId', 'text')
    .addColumn('waUserId', 'text')
    .addColumn('lastMessageAt', 'bigint', notNull)
    .addColumn('isOwedReply', 'integer', notNull)
    .execute();
  await schema
    .createIndex('contactsByPhone')
    .on('whatsappContacts')
    .columns(['businessId', 'phone'])
    .execute();
  await schema
    .createIndex('contactsByUserId')
    .on('whatsappContacts')
    .columns(['businessId', 'waUserId'])
    .execute();
  await schema
    .createIndex('contactsByAge')
    .on('whatsappContacts')
    .column('lastMessageAt')
    .execute();

  await schema
    .createTable('whatsappSends')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', belongsTo('businesses'))
    .addColumn('kind', 'text', notNull)
    .addColumn('tripId', 'text')
    .addColumn('messageId', 'text')
    .addColumn('status', 'text', notNull)
    .addColumn('errorCode', 'integer')
    .addColumn('createdAt', 'bigint', notNull)
    .execute();
  await schema
    .createIndex('sendsByMessage')
    .on('whatsappSends')
    .columns(['businessId', 'messageId'])
    .execute();
  await schema.createIndex('sendsByAge').on('whatsappSends').column('createdAt').execute();
}
