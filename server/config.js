import { resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './errors.js';

const url = (protocol, example) => z.url({ protocol, error: `must be an address like ${example}` });
const webAddress = (example) =>
  url(/^https?$/, example).transform((text) => text.replace(/\/+$/, ''));
const PORT_RANGE = 'must be a whole number from 0 to 65535';
const POSITIVE = 'must be a whole number, 1 or more';

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const settings = z.object({
  PORT: z.coerce
    .number(PORT_RANGE)
    .int(PORT_RANGE)
    .min(0, PORT_RANGE)
    .max(65535, PORT_RANGE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress('https://track.example.com')
    .refine((text) => /^https?:\/\/[^/?#]+$/i.test(text), 'must have no path')
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(',').map((entry) => entry.trim())))
    .refine(
      (list) => list.every((entry) => proxy.safeParse(entry).success),
      'must be none, loopback, or addresses and ranges like 10.0.0.5,10.1.0.0/16',
    )
    .default(['loopback']),
  MAX_CONNECTIONS: z.coerce.number(POSITIVE).int(POSITIVE).min(1, POSITIVE).default(50_000),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  GOOGLE_MAPS_MAP_ID: z.string().optional(),
  WHATSAPP_API_URL: webAddress('https://graph.facebook.com/v26.0').default(
    'https://graph.facebook.com/v26.0',
  ),
  BILLING: z.literal('local', 'must be local, or unset').optional(),
});

export const SETTING_NAMES = Object.keys(settings.shape);

/** Checks the environment's settings. An empty one counts as unset. */
export function readConfig(env) {
  const given = SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
    maxConnections: data.MAX_CONNECTIONS,
    googleMapsApiKey: data.GOOGLE_MAPS_API_KEY,
    googleMapsMapId: data.GOOGLE_MAPS_MAP_ID,
    whatsappApiUrl: data.WHATSAPP_API_URL,
    billing: data.BILLING,
  };
}
