import { userInfo } from 'node:os';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

/**
 * Returns the address of `databaseName` on a local PostgreSQL server, as PGUSER or the operating system's user.
 *
 * @param {string} databaseName
 * @returns {string}
 */
export function getLocalDatabaseUrl(databaseName) {
  const userName = process.env.PGUSER ?? userInfo().username;
  return `postgres://${encodeURIComponent(userName)}@127.0.0.1:5432/${databaseName}`;
}

const secretSchema = z.string('is required').min(MIN_SECRET_LENGTH, `needs at least ${MIN_SECRET_LENGTH} characters`);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const originListSchema = z
  .string()
  .transform((list) => list.split(',').map((origin) => origin.trim()))
  .pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin)));

const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).default(() => getLocalDatabaseUrl('sorotta')),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  SESSION_SECRET: secretSchema,
  FILE_ENCRYPTION_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required'),
  SMS_GATEWAY_DOMAIN: z.hostname().optional(),
  CORS_ORIGINS: originListSchema.default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SIGN_IN_CLIENT_LIMIT: z.coerce.number().int().min(1).default(120),
  SIGN_IN_RECIPIENT_LIMIT: z.coerce.number().int().min(1).default(5),
  FILE_DIRECTORY: z.string().default('.data/files'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('ap-northeast-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  PHOTO_READ_WORKER_COUNT: z.coerce.number().int().min(1).default(1),
  ASSISTANT_MODEL_URL: httpUrlSchema.optional(),
  ASSISTANT_MODEL_NAME: z.string().optional(),
});

const S3_VARIABLES = ['S3_BUCKET', 'S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

const settingsSchema = environmentSchema.refine(
  (settings) => S3_VARIABLES.every((name) => settings[name]) || !S3_VARIABLES.some((name) => settings[name]),
  { path: [S3_VARIABLES.join(', ')], error: 'must be set together' },
);

/** @typedef {z.infer<typeof environmentSchema>} Settings */

/** A failure that the operator resolves by changing a setting or an argument. It is printed without a stack. */
export class ConfigurationError extends Error {}

/**
 * Validates `environment`. An empty variable counts as unset.
 *
 * @param {Record<string, string | undefined>} environment
 * @param {(keyof Settings)[]} [names] Restricts validation to these settings.
 * @returns {Settings}
 */
export function parseSettings(environment, names) {
  const schema = names ? environmentSchema.pick(Object.fromEntries(names.map((name) => [name, true]))) : settingsSchema;
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new ConfigurationError(['Invalid settings (see docs/operations.md):', ...lines].join('\n'));
  }
  return result.data;
}
