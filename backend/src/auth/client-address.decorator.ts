import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';

/** One subscriber controls every address of a prefix of this length. */
const IPV6_PREFIX_LENGTH = 64;

/** The client's IPv4 address or IPv6 prefix, as `TRUST_PROXY` resolves it. */
export const ClientAddress = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  normalizeIp(context.switchToHttp().getRequest<Request>().ip ?? '', IPV6_PREFIX_LENGTH),
);
