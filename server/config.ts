import { z } from 'zod';

const MISSING = 'is not set';
const MIN_SECRET_LENGTH = 16;

const required = () => z.string(MISSING);
const count = (fallback: number, min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error).default(fallback);
};

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const configSchema = z.object({
  DATABASE_URL: required().regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  AUTH_SECRET: required().min(
    MIN_SECRET_LENGTH,
    `must hold at least ${MIN_SECRET_LENGTH} characters; make one with "openssl rand -hex 32"`,
  ),
  SMTP_URL: required().pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })),
  MAIL_FROM: required().regex(/\S@\S/, 'must hold an e-mail address'),
  AI_BASE_URL: required().pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }),
  ),
  AI_MODEL: required(),
  AI_API_KEY: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: count(3000, 0, 65_535),
  TRUST_PROXY: z
    .string()
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : text.split(',').map((part) => part.trim())))
    .refine(
      (proxies) => typeof proxies === 'number' || z.array(proxySchema).safeParse(proxies).success,
      'must be the number of proxies, or their addresses separated by commas',
    )
    .default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  DATABASE_POOL_SIZE: count(10, 1, 1000),
  CODES_PER_ADDRESS_PER_HOUR: count(10, 1, 1e9),
  SIGN_INS_PER_CLIENT_PER_HOUR: count(2000, 1, 1e9),
  AI_ATTEMPTS_PER_HOUR: count(60, 1, 1e9),
});

export type Config = z.output<typeof configSchema>;

/** Reads the settings from environment variables, or throws one error that names each faulty one. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const parsed = configSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
}
