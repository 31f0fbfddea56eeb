import {z} from 'zod';

const commaSeparatedSchema = z
  .string()
  .transform(text => text.split(',').map(part => part.trim()));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, error: 'must be an http:// or https:// URL'})
    .transform(url => new URL(url).origin),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUST_PROXY: commaSeparatedSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  SHUTDOWN_TIMEOUT_SECONDS: z.coerce
    .number()
    .int()
    .min(1)
    .max(3600)
    .default(25),
  CONTACT_EMAIL: z.email().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: commaSeparatedSchema
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(
            /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
            'must list SHA-256 fingerprints, each as 32 hex pairs joined by colons',
          ),
      ),
    )
    .optional(),
});

export type Settings = z.output<typeof serverSettingsSchema>;

/** Throws one error that names every missing or invalid variable. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `  ${name}: ${name in variables ? message : 'is not set'}`;
  });
  throw new Error(['Invalid settings:', ...lines].join('\n'));
}
