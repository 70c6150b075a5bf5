/** The session that started a trip, and so is the one sending its pings. */
export const up = ({ schema }) =>
  schema.alterTable('trips').addColumn('sessionId', 'text').execute();
