// Column rules for migrations.
export const primaryKey = (column) => column.primaryKey().notNull();
export const notNull = (column) => column.notNull();
export const unique = (column) => column.notNull().unique();

/** The row goes when its parent does. */
export const belongsTo = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');
