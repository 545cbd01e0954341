import {existsSync} from 'node:fs';
import {z} from 'zod';

export const LOOPBACK_HOSTS = ['127.0.0.1', '::1', '[::1]', 'localhost'];
const DATABASE_URL_HINT = 'Set it to mysql://user:password@host:port/database.';

const configSchema = z
  .object({
    DATABASE_URL: z
      .url({protocol: /^mysql$/, error: DATABASE_URL_HINT, abort: true})
      .regex(/\/\/[^/]+\/[^?]/, DATABASE_URL_HINT),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'Set it to smtp://user:password@host:port or smtps://….',
    }),
    MAIL_FROM: z
      .string('Set it to the sender address of sign-in mail.')
      .includes('@'),
    MAIL_TIMEOUT_MS: z.coerce
      .number()
      .int()
      .min(1)
      .max(600_000)
      .default(120_000),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
    METRICS_KEY: z
      .string()
      .regex(
        /^[!-~]{32,}$/,
        'Set it to 32 or more random ASCII characters, without spaces.',
      )
      .optional(),
    WEBHOOK_ALLOWED_ADDRESSES: z
      .string()
      .transform(list => list.split(',').map(address => address.trim()))
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
            'Set it to IP addresses or CIDR ranges, separated by commas.',
          ),
        ),
      )
      .default([]),
  })
  .refine(config => !config.TLS_CERT_FILE === !config.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'Set TLS_CERT_FILE and TLS_KEY_FILE together.',
  })
  .refine(
    config =>
      config.TLS_CERT_FILE ||
      config.TRUST_PROXY ||
      LOOPBACK_HOSTS.includes(config.HOST),
    {
      path: ['HOST'],
      error:
        'Plain HTTP is for loopback only. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind an HTTPS proxy.',
    },
  );

/** Validates environment variables. An empty variable counts as unset. */
export function parseConfig(environment) {
  const result = configSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path[0]}: ${issue.message}`,
    );
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

/** Returns `process.env`, completed from `.env` in the working directory. */
export function loadEnvironment() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}
