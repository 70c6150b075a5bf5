import { belongsTo, notNull, primaryKey, unique } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', unique)
    .addColumn('createdAt', 'bigint', notNull)
    .execute();

  await schema
    .createTable('signInCodes')
    .addColumn('emailHash', 'text', primaryKey)
    .addColumn('codeHash', 'text', notNull)
    .addColumn('tries', 'integer', notNull)
    .addColumn('expiresAt', 'bigint', notNull)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('expiresAt', 'bigint', notNull)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('rateCounts')
    .addColumn('key', 'text', primaryKey)
    .addColumn('count', 'integer', notNull)
    .addColumn('expiresAt', 'bigint', notNull)
    .execute();

  await schema
    .createTable('businesses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerUserId', 'text', (column) => belongsTo('users')(column).unique())
    .addColumn('name', 'text', notNull)
    .addColumn('trade', 'text')
    .addColumn('logoId', 'text', (column) => column.unique())
    .addColumn('primaryColor', 'text', notNull)
    .addColumn('accentColor', 'text', notNull)
    .addColumn('language', 'text', notNull)
    .addColumn('timeZone', 'text', notNull)
    .addColumn('country', 'text')
    .addColumn('phone', 'text')
    .addColumn('homeArea', 'text')
    .addColumn('formSlug', 'text', unique)
    .addColumn('formIntro', 'text', notNull)
    .addColumn('formButtonLabel', 'text', notNull)
    .addColumn('formHint', 'text', notNull)
    .addColumn('formDaysAhead', 'integer', notNull)
    .addColumn('linkChannel', 'text', notNull)
    .addColumn('emailAlerts', 'integer', notNull)
    .addColumn('calendarToken', 'text', (column) => column.unique())
    .addColumn('plan', 'text', notNull)
    .addColumn('planExpiresAt', 'bigint')
    .addColumn('createdAt', 'bigint', notNull)
    .execute();

  // Remembers a deleted business until its files are gone too.
  await schema.createTable('foldersToRemove').addColumn('key', 'text', primaryKey).execute();
}
