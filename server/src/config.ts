import path from 'node:path';

import { z } from 'zod';

import type { StoreUrls } from './features/app-context';
import { isLocalHostname } from './lib/local-hosts';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './middleware/rate-limit';
import type { AppIdentity } from './pages/association-files';

const MIN_HMAC_SECRET_LENGTH = 32;
const DEFAULT_APPLICATION_ID = 'app.housewarm';
const MAX_PORT = 65535;
const MAX_TRUSTED_PROXY_COUNT = 10;

const requiredString = z.string('is required').trim().min(1, { error: 'is required', abort: true });

function createIntegerVariable(max: number) {
  const error = `must be an integer from 0 to ${max}`;
  return z.string().trim().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
}

const publicUrlSchema = requiredString
  .pipe(z.url({ protocol: /^https?$/, error: 'must be an https:// URL' }))
  .transform((value) => new URL(value))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, without a path or a query')
  .refine(
    (url) => url.protocol === 'https:' || isLocalHostname(url.hostname),
    'must use https://, except on a loopback or local address',
  )
  .transform((url) => url.origin);

/** An empty value counts as unset. */
function createOptionalVariable<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .trim()
    .transform((value) => value || undefined)
    .pipe(schema.optional())
    .optional();
}

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

const fingerprintsSchema = z
  .string()
  .transform((value) => value.toUpperCase().split(/\s*,\s*/))
  .refine(
    (fingerprints) => fingerprints.every((value) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(value)),
    'must be comma-separated SHA-256 fingerprints, each of 32 colon-separated hexadecimal bytes',
  );

const environmentSchema = z.object({
  HOUSEWARM_LISTEN_ADDRESS: z
    .union([z.ipv4(), z.ipv6()], 'must be an IP address')
    .default('127.0.0.1'),
  HOUSEWARM_PORT: createIntegerVariable(MAX_PORT).default(4000),
  HOUSEWARM_PUBLIC_URL: publicUrlSchema,
  HOUSEWARM_DATA_DIRECTORY: requiredString,
  HOUSEWARM_HMAC_SECRET: requiredString.min(MIN_HMAC_SECRET_LENGTH, {
    error: ({ input }) =>
      `must be at least ${MIN_HMAC_SECRET_LENGTH} characters, received ${(input as string).length}`,
  }),
  HOUSEWARM_SMTP_URL: requiredString.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  HOUSEWARM_MAIL_FROM: requiredString.includes('@', 'must contain an email address'),
  HOUSEWARM_SUPPORT_EMAIL: requiredString.pipe(z.email('must be an email address')),
  HOUSEWARM_TRUSTED_PROXY_COUNT: createIntegerVariable(MAX_TRUSTED_PROXY_COUNT).default(0),
  HOUSEWARM_APP_STORE_URL: createOptionalVariable(storeUrlSchema),
  HOUSEWARM_PLAY_STORE_URL: createOptionalVariable(storeUrlSchema),
  HOUSEWARM_APPLICATION_ID: createOptionalVariable(
    z.string().regex(/^[\w-]+(\.[\w-]+)+$/, 'must be a reverse domain name, such as app.housewarm'),
  ),
  HOUSEWARM_APPLE_TEAM_ID: createOptionalVariable(
    z.string().regex(/^[A-Z\d]{10}$/, 'must be 10 upper-case letters and digits'),
  ),
  HOUSEWARM_ANDROID_CERTIFICATE_FINGERPRINTS: createOptionalVariable(fingerprintsSchema),
});

export type Config = {
  listenAddress: string;
  port: number;
  publicUrl: string;
  dataDirectory: string;
  hmacSecret: string;
  smtpUrl: string;
  mailFrom: string;
  supportEmail: string;
  trustedProxyCount: number;
  storeUrls: StoreUrls;
  appIdentity: AppIdentity;
  rateLimits: RateLimits;
};

/** Throws an error that names every missing or invalid variable. */
function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(lines.join('\n'));
}

export function loadConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    listenAddress: variables.HOUSEWARM_LISTEN_ADDRESS,
    port: variables.HOUSEWARM_PORT,
    publicUrl: variables.HOUSEWARM_PUBLIC_URL,
    dataDirectory: variables.HOUSEWARM_DATA_DIRECTORY,
    hmacSecret: variables.HOUSEWARM_HMAC_SECRET,
    smtpUrl: variables.HOUSEWARM_SMTP_URL,
    mailFrom: variables.HOUSEWARM_MAIL_FROM,
    supportEmail: variables.HOUSEWARM_SUPPORT_EMAIL,
    trustedProxyCount: variables.HOUSEWARM_TRUSTED_PROXY_COUNT,
    storeUrls: {
      appStore: variables.HOUSEWARM_APP_STORE_URL,
      playStore: variables.HOUSEWARM_PLAY_STORE_URL,
    },
    appIdentity: {
      applicationId: variables.HOUSEWARM_APPLICATION_ID ?? DEFAULT_APPLICATION_ID,
      appleTeamId: variables.HOUSEWARM_APPLE_TEAM_ID,
      androidCertificateFingerprints: variables.HOUSEWARM_ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}

/** For the backup command, which needs no secret. */
export function loadDataDirectory(): string {
  const schema = environmentSchema.pick({ HOUSEWARM_DATA_DIRECTORY: true });
  return parseEnvironment(schema, process.env).HOUSEWARM_DATA_DIRECTORY;
}

export function getPhotoDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'photos');
}
