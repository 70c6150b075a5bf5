import { sql } from 'kysely';
import { belongsTo, notNull, primaryKey, unique } from '../columns.js';

async function createTrips(schema) {
  await schema
    .createTable('trips')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', belongsTo('businesses'))
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addColumn('token', 'text', unique)
    .addColumn('startedAt', 'bigint', notNull)
    .addColumn('endedAt', 'bigint')
    .addColumn('endReason', 'text')
    .addColumn('delivery', 'text', notNull)
    .addColumn('openedAt', 'bigint')
    .addColumn('reminderMinutes', 'integer', notNull)
    .addColumn('reminderSentAt', 'bigint')
    .addColumn('predictedSeconds', 'integer')
    .addColumn('actualSeconds', 'integer')
    .addColumn('purgeAt', 'bigint')
    .execute();
  await schema
    .createIndex('oneActiveTrip')
    .unique()
    .on('trips')
    .column('businessId')
    .where(sql.ref('endedAt'), 'is', null)
    .execute();
  await schema
    .createIndex('tripsByBusiness')
    .on('trips')
    .columns(['businessId', 'endedAt'])
    .execute();
  await schema.createIndex('tripsByJob').on('trips').columns(['jobId', 'startedAt']).execute();
  await schema.createIndex('tripsByEnd').on('trips').columns(['endedAt', 'startedAt']).execute();
  await schema.createIndex('tripsByPurge').on('trips').column('purgeAt').execute();
}

// These two tables hold every position of a van, and are what the purge empties.
async function createPositions(schema) {
  await schema
    .createTable('tripProgress')
    .addColumn('tripId', 'text', (column) => belongsTo('trips')(column).primaryKey())
    .addColumn('version', 'bigint', notNull)
    .addColumn('progress', 'text', notNull)
    .execute();

  await schema
    .createTable('locationPings')
    .addColumn('tripId', 'text', belongsTo('trips'))
    .addColumn('at', 'bigint', notNull)
    .addColumn('lat', 'double precision', notNull)
    .addColumn('lng', 'double precision', notNull)
    .addColumn('accuracyM', 'double precision')
    .addColumn('speedMps', 'double precision')
    .execute();
  await schema.createIndex('pingsByTrip').on('locationPings').columns(['tripId', 'at']).execute();
}

export async function up({ schema }) {
  await createTrips(schema);
  await createPositions(schema);

  await schema
    .createTable('pushSubscriptions')
    .addColumn('tripId', 'text', belongsTo('trips'))
    .addColumn('endpoint', 'text', notNull)
    .addColumn('p256dh', 'text', notNull)
    .addColumn('auth', 'text', notNull)
    .addColumn('language', 'text', notNull)
    .addColumn('dueAt', 'bigint')
    .addColumn('tries', 'integer', notNull)
    .addPrimaryKeyConstraint('pushSubscriptionsKey', ['tripId', 'endpoint'])
    .execute();

  await schema
    .createTable('usage')
    .addColumn('businessId', 'text', belongsTo('businesses'))
    .addColumn('month', 'text', notNull)
    .addColumn('tripsStarted', 'integer', notNull)
    .addPrimaryKeyConstraint('usageKey', ['businessId', 'month'])
    .execute();
}
