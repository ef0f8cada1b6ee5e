import { Inject } from '@nestjs/common';
import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/ });
const positiveInteger = z.coerce.number().int().positive();

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  DATABASE_TIMEOUT_MS: positiveInteger.default(30_000),
});

export const environmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PORT: positiveInteger.max(65_535).default(3000),
  TRUST_PROXY: z.coerce.number().int().nonnegative().default(0),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(30),
  LLM_BASE_URL: httpUrl.optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
  LLM_TIMEOUT_MS: positiveInteger.default(30_000),
  TRANSCRIPTION_BASE_URL: httpUrl.optional(),
  TRANSCRIPTION_MODEL: z.string().optional(),
  FX_RATES_URL: httpUrl.optional(),
});

export type Environment = z.infer<typeof environmentSchema>;
export type EnvironmentVariables = Record<string, string | undefined>;

export const ENVIRONMENT = Symbol('Environment');

export function InjectEnvironment(): ParameterDecorator {
  return Inject(ENVIRONMENT);
}

/** A setting that stops the start. Its message names the variable and never holds the value. */
export class ConfigurationError extends Error {}

/** Treats an empty variable as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  variables: EnvironmentVariables,
): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new ConfigurationError(`Invalid environment. ${problems.join('; ')}`);
  }
  return result.data;
}
