import { z } from 'zod';

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });
const positiveIntegerSchema = z.coerce.number().int().positive();
/** The address in "Tendfold <hello@example.com>", or a bare address. */
const MAILBOX_PATTERN = /[^\s<>"]+@[^\s<>"]+(?=>?\s*$)/;

const environmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().regex(MAILBOX_PATTERN, 'must contain an e-mail address'),
    CONTACT_EMAIL: z.email().optional(),
    FILES_DIRECTORY: z.string(),
    /** The number of reverse proxies in front of the server. */
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    ASSISTANT_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    ASSISTANT_MODEL: z.string().optional(),
    ASSISTANT_API_KEY: z.string().optional(),
    ASSISTANT_TIMEOUT_MS: positiveIntegerSchema.default(45_000),
    ASSISTANT_CONTEXT_CHARACTERS: positiveIntegerSchema.min(4_000).default(48_000),
  })
  .refine((environment) => !environment.ASSISTANT_BASE_URL || environment.ASSISTANT_MODEL, {
    path: ['ASSISTANT_MODEL'],
    error: 'required when ASSISTANT_BASE_URL is set',
  })
  .transform((environment) => ({
    ...environment,
    CONTACT_EMAIL: environment.CONTACT_EMAIL ?? MAILBOX_PATTERN.exec(environment.MAIL_FROM)?.[0] ?? '',
  }));

export type Configuration = z.infer<typeof environmentSchema>;
type Environment = Record<string, string | undefined>;

export class ConfigurationError extends Error {}

/** An empty variable counts as unset. Messages name variables but never their values. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(definedVariables, {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigurationError(`Invalid environment variables:\n${problems.join('\n')}`);
}

export function parseConfiguration(environment: Environment): Configuration {
  return parseEnvironment(environmentSchema, environment);
}

/** For commands that need the database only. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}
