import { belongsTo, notNull, primaryKey } from '../columns.js';

export async function up({ schema }) {
  await schema
    .createTable('customers')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', belongsTo('businesses'))
    .addColumn('name', 'text', notNull)
    .addColumn('phone', 'text', notNull)
    .addColumn('whatsappOptIn', 'integer', notNull)
    .addColumn('searchText', 'text', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('erasureAskedAt', 'bigint')
    .addUniqueConstraint('customersByPhone', ['businessId', 'phone'])
    .execute();
  await schema
    .createIndex('customersByAge')
    .on('customers')
    .columns(['businessId', 'createdAt'])
    .execute();
  await schema
    .createIndex('customersToErase')
    .on('customers')
    .columns(['businessId', 'erasureAskedAt'])
    .execute();

  await schema
    .createTable('jobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('businessId', 'text', belongsTo('businesses'))
    .addColumn('customerId', 'text', belongsTo('customers'))
    .addColumn('searchText', 'text', notNull)
    .addColumn('status', 'text', notNull)
    .addColumn('source', 'text', notNull)
    .addColumn('customerName', 'text', notNull)
    .addColumn('customerPhone', 'text', notNull)
    .addColumn('whatsappOptIn', 'integer', notNull)
    .addColumn('language', 'text')
    .addColumn('addressText', 'text', notNull)
    .addColumn('placeId', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('approximate', 'integer', notNull)
    .addColumn('unit', 'text')
    .addColumn('accessNotes', 'text')
    .addColumn('request', 'text', notNull)
    .addColumn('notes', 'text')
    .addColumn('preferredDays', 'text', notNull)
    .addColumn('scheduledDate', 'text')
    .addColumn('windowStart', 'text')
    .addColumn('windowEnd', 'text')
    .addColumn('position', 'integer', notNull)
    .addColumn('history', 'text', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('updatedAt', 'bigint', notNull)
    .execute();
  await schema
    .createIndex('jobsByStatusAndDay')
    .on('jobs')
    .columns(['businessId', 'status', 'scheduledDate'])
    .execute();
  await schema.createIndex('jobsByAge').on('jobs').columns(['businessId', 'createdAt']).execute();
  await schema
    .createIndex('jobsByCustomer')
    .on('jobs')
    .columns(['customerId', 'businessId', 'createdAt'])
    .execute();

  await schema
    .createTable('jobPhotos')
    .addColumn('id', 'text', primaryKey)
    .addColumn('jobId', 'text', belongsTo('jobs'))
    .addColumn('position', 'integer', notNull)
    .addColumn('storagePath', 'text', notNull)
    .addColumn('width', 'integer', notNull)
    .addColumn('height', 'integer', notNull)
    .execute();
  await schema.createIndex('photosByJob').on('jobPhotos').column('jobId').execute();

  await schema
    .createTable('unsentAlerts')
    .addColumn('jobId', 'text', (column) => belongsTo('jobs')(column).primaryKey())
    .addColumn('businessId', 'text', belongsTo('businesses'))
    .addColumn('tries', 'integer', notNull)
    .addColumn('dueAt', 'bigint', notNull)
    .execute();

  await schema
    .createTable('appliedWrites')
    .addColumn('businessId', 'text', belongsTo('businesses'))
    .addColumn('id', 'text', notNull)
    .addColumn('appliedAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('appliedWritesKey', ['businessId', 'id'])
    .execute();
  await schema.createIndex('writesByAge').on('appliedWrites').column('appliedAt').execute();
}
