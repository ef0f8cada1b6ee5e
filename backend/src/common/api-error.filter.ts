import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  PayloadTooLargeException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiError } from './api-error.js';
import { describeError } from './describe-error.js';

/** Maps the errors of the router, the throttler, body-parser and multer. */
function convertHttpException(exception: HttpException, request: Request): ApiError {
  const status: HttpStatus = exception.getStatus();
  if (exception instanceof PayloadTooLargeException && request.is('multipart')) {
    return new ApiError('file_too_large', 'The uploaded file exceeds the size limit');
  }
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new ApiError('payload_too_large', 'The request body exceeds the size limit');
  }
  if (status === HttpStatus.NOT_FOUND) {
    return new ApiError('not_found', 'No route matches the request');
  }
  if (status === HttpStatus.TOO_MANY_REQUESTS) {
    return new ApiError('rate_limited', 'The request rate exceeds RATE_LIMIT_PER_MINUTE');
  }
  if (exception.cause instanceof SyntaxError) {
    return new ApiError('invalid_json', 'The request body is not valid JSON');
  }
  return new ApiError(
    request.is('multipart') ? 'invalid_upload' : 'invalid_request',
    exception.message,
  );
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const { status, code, message } = this.convertException(exception, http.getRequest<Request>());
    http.getResponse<Response>().status(status).json({ code, message });
  }

  private convertException(exception: unknown, request: Request): ApiError {
    if (exception instanceof ApiError) {
      return exception;
    }
    if (exception instanceof HttpException && exception.getStatus() < 500) {
      return convertHttpException(exception, request);
    }
    this.logger.error(`${request.method} ${request.path} failed: ${describeError(exception)}`);
    return new ApiError('internal_error', 'The server could not complete the request');
  }
}
