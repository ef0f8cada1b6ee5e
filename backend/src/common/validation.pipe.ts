import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError, errorCodeSchema } from './api-error.js';

/** A schema selects a code other than `invalid_request` by using it as the issue's message. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const code = issues
        .map(({ message }) => errorCodeSchema.safeParse(message).data)
        .find((candidate) => candidate !== undefined);
      const problems = issues.slice(0, 10).map(({ path = [], message }) => {
        const keys = path.map((segment) => (typeof segment === 'object' ? segment.key : segment));
        return `${keys.map(String).join('.')}: ${message}`;
      });
      return new ApiError(code ?? 'invalid_request', problems.join('; '));
    },
  });
}
