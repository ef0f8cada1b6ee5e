import { applyDecorators, HttpCode, HttpStatus, SerializeOptions } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';

/** Answers 200, strips the response to `schema`, and documents it in OpenAPI. */
export function JsonResponse(schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    // Nest serializes an array response one element at a time.
    SerializeOptions({ schema: schema instanceof z.ZodArray ? schema.element : schema }),
    ApiOkResponse({ standardSchema: schema }),
  );
}
