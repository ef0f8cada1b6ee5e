export const REJECTION_CODES = [
  'unknown_table',
  'invalid_id',
  'invalid_action',
  'unknown_field',
  'missing_field',
  'invalid_field',
  'amount_too_large',
  'read_only',
  'invalid_reference',
  'same_account_transfer',
  'category_type_mismatch',
  'account_in_use',
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

/** Rejects one pushed change. The rest of its batch still applies. */
export class ChangeRejection extends Error {
  constructor(readonly code: RejectionCode) {
    super(`The change was rejected with code ${code}`);
  }
}
