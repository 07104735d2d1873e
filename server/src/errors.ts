import { z } from 'zod';

/** Every error code with its HTTP status. The app holds one sentence per code. */
const errorStatuses = {
  VALIDATION_FAILED: 400,
  FIELD_REQUIRED: 400,
  TEXT_TOO_LONG: 400,
  TOO_MANY_ITEMS: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  REQUEST_TOO_LARGE: 413,
  IDEMPOTENCY_KEY_REUSED: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,

  // Accounts
  PHONE_INVALID: 400,
  EMAIL_INVALID: 400,
  SMS_UNAVAILABLE: 400,
  CODE_INCORRECT: 400,
  CODE_EXPIRED: 400,
  CODE_LOCKED: 400,
  CODE_DELIVERY_FAILED: 503,
  PROFILE_INCOMPLETE: 409,

  // Organisations
  JOIN_CODE_UNKNOWN: 404,
  ALREADY_MEMBER: 409,
  JOIN_REQUEST_CLOSED: 409,
  UNIT_UNKNOWN: 400,
  MEMBER_UNKNOWN: 400,

  // Files
  FILE_EMPTY: 400,
  FILE_DAMAGED: 400,
  FILE_UNKNOWN: 400,
  FILE_TOO_LARGE: 413,
  FILE_TOO_COMPLEX: 422,
  HEIC_UNSUPPORTED: 415,
  IMAGE_TOO_LARGE: 413,
  ARCHIVE_TOO_LARGE: 413,
  PDF_PASSWORD_REQUIRED: 400,
  PDF_TOO_MANY_PAGES: 413,

  // Documents
  ACCESS_CHOICE_REQUIRED: 400,
  REF_NO_TAKEN: 409,
  DOCUMENT_STATUS_CONFLICT: 409,
  DOCUMENT_CHANGED: 409,
  DOCUMENT_DIRECTION_FIXED: 409,

  // Approvals
  APPROVAL_CHAIN_EMPTY: 409,
  APPROVAL_ALREADY_DECIDED: 409,
  APPROVAL_WITHDRAWN: 409,

  // Chat
  RECIPIENT_LEFT: 409,
  TRANSLATION_NOT_CONFIGURED: 409,
  TRANSLATION_FAILED: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorDetailSchema = z
  .object({
    code: z.enum(Object.keys(errorStatuses) as [ErrorCode]).meta({ id: 'ErrorCode' }),
    params: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .describe('Values for the sentence. `field` names the request field at fault.'),
  })
  .meta({ id: 'ErrorDetail' });

export type ErrorDetail = z.infer<typeof errorDetailSchema>;

/** A refusal that reaches the caller as `{ code, params }`. */
export class AppError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    readonly params: ErrorDetail['params'] = {},
  ) {
    super(`${code} ${JSON.stringify(params)}`);
    this.statusCode = errorStatuses[code];
  }

  toDetail(): ErrorDetail {
    return { code: this.code, params: this.params };
  }
}

export function requireFound<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new AppError('NOT_FOUND');
  return value;
}
