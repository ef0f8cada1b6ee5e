import { HttpStatus } from '@nestjs/common';
import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: HttpStatus.BAD_REQUEST,
  invalid_json: HttpStatus.BAD_REQUEST,
  invalid_upload: HttpStatus.BAD_REQUEST,
  payload_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  file_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  not_found: HttpStatus.NOT_FOUND,
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
  internal_error: HttpStatus.INTERNAL_SERVER_ERROR,
  database_unavailable: HttpStatus.SERVICE_UNAVAILABLE,

  unauthorized: HttpStatus.UNAUTHORIZED,
  account_deleted: HttpStatus.UNAUTHORIZED,
  invalid_code: HttpStatus.BAD_REQUEST,
  code_expired: HttpStatus.BAD_REQUEST,
  too_many_attempts: HttpStatus.TOO_MANY_REQUESTS,
  resend_cooldown: HttpStatus.TOO_MANY_REQUESTS,
  sign_in_locked: HttpStatus.TOO_MANY_REQUESTS,
  mail_unavailable: HttpStatus.SERVICE_UNAVAILABLE,

  too_many_changes: HttpStatus.PAYLOAD_TOO_LARGE,

  message_too_long: HttpStatus.PAYLOAD_TOO_LARGE,
  message_id_conflict: HttpStatus.CONFLICT,
  assistant_failed: HttpStatus.BAD_GATEWAY,
  undo_unavailable: HttpStatus.CONFLICT,

  invalid_audio: HttpStatus.UNSUPPORTED_MEDIA_TYPE,
  audio_too_long: HttpStatus.PAYLOAD_TOO_LARGE,
  no_speech: HttpStatus.UNPROCESSABLE_ENTITY,
  transcription_unavailable: HttpStatus.NOT_IMPLEMENTED,
  transcription_failed: HttpStatus.BAD_GATEWAY,

  referral_code_unknown: HttpStatus.NOT_FOUND,
  referral_code_own: HttpStatus.CONFLICT,
  referral_already_redeemed: HttpStatus.CONFLICT,
  referral_window_closed: HttpStatus.CONFLICT,

  account_not_found: HttpStatus.NOT_FOUND,
  import_limit_reached: HttpStatus.TOO_MANY_REQUESTS,
  image_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  image_unreadable: HttpStatus.UNPROCESSABLE_ENTITY,
  no_transactions_found: HttpStatus.UNPROCESSABLE_ENTITY,
  import_busy: HttpStatus.SERVICE_UNAVAILABLE,
  import_timeout: HttpStatus.SERVICE_UNAVAILABLE,

  sensitive_content: HttpStatus.UNPROCESSABLE_ENTITY,
  memory_full: HttpStatus.CONFLICT,

  pro_required: HttpStatus.FORBIDDEN,
  billing_unavailable: HttpStatus.NOT_IMPLEMENTED,
  invalid_receipt: HttpStatus.BAD_REQUEST,
  receipt_already_used: HttpStatus.CONFLICT,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const apiErrorSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ApiError' });

/** The app translates `code`. `message` is for developers and must hold no user text. */
export class ApiError extends Error {
  readonly status: HttpStatus;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** For a request that was authenticated just before its account was deleted. */
export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'The account was deleted during the request');
}
