import * as z from 'zod';

export const instant = z.string().meta({ format: 'date-time' });

export const toInstant = (epochMs) => (epochMs == null ? null : new Date(epochMs).toISOString());

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export const FOR_A_YEAR = 'public, max-age=31536000, immutable';
