import { z } from 'zod';

import { DEFAULT_RATE_LIMITS, type RateLimits } from './middleware/rate-limit';

const MIN_HMAC_SECRET_LENGTH = 32;

const requiredString = z.string('is required').trim().min(1, { error: 'is required', abort: true });

const environmentSchema = z.object({
  HOUSEWARM_LISTEN_ADDRESS: z
    .union([z.ipv4(), z.ipv6()], 'must be an IP address')
    .default('127.0.0.1'),
  HOUSEWARM_PORT: z.coerce.number('must be a number').int().min(1).max(65535).default(4000),
  HOUSEWARM_DATA_DIRECTORY: requiredString,
  HOUSEWARM_HMAC_SECRET: requiredString.min(MIN_HMAC_SECRET_LENGTH, {
    error: ({ input }) =>
      `must be at least ${MIN_HMAC_SECRET_LENGTH} characters, received ${String(input).length}`,
  }),
  HOUSEWARM_SMTP_URL: requiredString.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  HOUSEWARM_MAIL_FROM: requiredString.includes('@', 'must contain an email address'),
  HOUSEWARM_SUPPORT_EMAIL: requiredString.pipe(z.email('must be an email address')),
  HOUSEWARM_TRUSTED_PROXY_COUNT: z.coerce.number('must be a number').int().min(0).default(0),
});

export type Config = {
  listenAddress: string;
  port: number;
  dataDirectory: string;
  hmacSecret: string;
  smtpUrl: string;
  mailFrom: string;
  supportEmail: string;
  trustedProxyCount: number;
  rateLimits: RateLimits;
};

/** Throws an error that names every missing or invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(lines.join('\n'));
  }
  const variables = result.data;
  return {
    listenAddress: variables.HOUSEWARM_LISTEN_ADDRESS,
    port: variables.HOUSEWARM_PORT,
    dataDirectory: variables.HOUSEWARM_DATA_DIRECTORY,
    hmacSecret: variables.HOUSEWARM_HMAC_SECRET,
    smtpUrl: variables.HOUSEWARM_SMTP_URL,
    mailFrom: variables.HOUSEWARM_MAIL_FROM,
    supportEmail: variables.HOUSEWARM_SUPPORT_EMAIL,
    trustedProxyCount: variables.HOUSEWARM_TRUSTED_PROXY_COUNT,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}
