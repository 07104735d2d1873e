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

  // Meetings
  ROOM_ALREADY_BOOKED: 409,
  ROOM_UNKNOWN: 400,
  ROOM_NAME_TAKEN: 409,
  ROOM_IN_USE: 409,
  MEETING_END_BEFORE_START: 400,
  MEETING_IN_PAST: 400,
  MEETING_CHANGED: 409,
  MEETING_CANCELLED: 409,
  MEETING_ENDED: 409,
  TOO_MANY_INVITEES: 400,

  // Summaries
  SUMMARY_NO_TEXT: 422,
  SUMMARY_FAILED: 503,
  SUMMARY_BUSY: 503,

  // Attendance
  ALREADY_CHECKED_IN: 409,
  ALREADY_CHECKED_OUT: 409,
  NOT_CHECKED_IN: 409,
  ATTENDANCE_ALREADY_REVIEWED: 409,
  WORK_END_NOT_AFTER_START: 400,
  HOLIDAY_DATE_TAKEN: 409,

  // Laws
  LAW_FORMAT_UNSUPPORTED: 415,
  LAW_ENCODING_UNSUPPORTED: 415,
  LAW_FILE_IS_SCAN: 422,
  LAW_HAS_NO_ARTICLES: 422,
  LAW_TOO_MANY_ARTICLES: 413,
  LAW_ARTICLE_TOO_LONG: 413,
  LAW_COLUMNS_MISSING: 422,
  LAW_ROW_UNREADABLE: 422,
  LAW_ARTICLE_NO_INVALID: 422,
  LAW_ARTICLE_TEXT_MISSING: 422,
  LAW_ARTICLE_REPEATED: 422,
  LAW_SHEET_MIXED: 422,

  // Administration
  LAST_ADMIN: 409,
  SUCCESSOR_REQUIRED: 400,
  UNIT_CYCLE: 409,
  UNIT_TREE_TOO_DEEP: 409,
  UNIT_NAME_TAKEN: 409,
  UNIT_IN_USE: 409,
  REGISTER_BOOK_TOO_LARGE: 422,

  // Acting appointments
  PRINCIPAL_NOT_APPROVER: 400,
  DEPUTY_IS_PRINCIPAL: 400,
  END_DATE_BEFORE_START: 400,
  END_DATE_IN_PAST: 400,
  APPOINTMENT_OVERLAP: 409,
  APPOINTMENT_CLOSED: 409,

  // Forwarding
  ROUTE_STEP_REPEATED: 400,
  ROUTE_STEP_UNSTAFFED: 409,
  ROUTE_CHANGED: 409,
  RECIPIENT_UNIT_EMPTY: 409,
  FORWARD_TO_SELF: 400,
  FORWARD_ALREADY_OPEN: 409,
  FORWARD_ALREADY_HANDLED: 409,

  // Signatures
  SIGNING_NEEDS_PDF: 400,
  PDF_ENCRYPTED: 400,
  PDF_CERTIFIED: 400,
  PDF_NOT_SIGNABLE: 400,
  FILES_FROZEN: 409,
  SIGNER_NOT_DUE: 409,
  SIGNERS_ALREADY_REMINDED: 409,
  SIGNATURE_OVERLAPS: 409,
  SIGN_REQUEST_ANSWERED: 409,
  SIGN_REQUEST_DECLINED: 409,
  SIGN_REQUEST_WITHDRAWN: 409,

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
