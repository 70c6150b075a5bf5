import { sql } from 'kysely';
import { wordsToFind } from '#core/search.js';

const holds = (word) => sql`"searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** A condition: `searchText` holds every word typed. */
export const matchesSearch = (typed) => sql.join(wordsToFind(typed).map(holds), sql` and `);
