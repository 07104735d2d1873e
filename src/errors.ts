import type { Schema } from './types/api';

/** Failures that arise on the phone. Like the server's codes, each has a sentence in `errors.json`. */
export type ClientErrorCode =
  | 'UNREACHABLE'
  | 'UNEXPECTED'
  | 'ACTION_EXPIRED'
  | 'DOCUMENT_MERGED'
  | 'SERVER_URL_INVALID'
  | 'CAMERA_DENIED'
  | 'CAMERA_UNAVAILABLE'
  | 'FILE_UNREADABLE'
  | 'STORAGE_FAILED';

export interface ErrorDetail {
  code: Schema<'ErrorCode'> | ClientErrorCode;
  params: Schema<'ErrorDetail'>['params'];
}

export class AppError extends Error implements ErrorDetail {
  constructor(
    readonly code: ErrorDetail['code'],
    readonly params: ErrorDetail['params'] = {},
    /** The HTTP status, if our server answered. */
    readonly status?: number,
  ) {
    super(`${code} ${JSON.stringify(params)}`);
  }
}

export function toErrorDetail(error: unknown): ErrorDetail {
  return error instanceof AppError
    ? { code: error.code, params: error.params }
    : { code: 'UNEXPECTED', params: {} };
}

export function hasErrorCode(error: unknown, ...codes: ErrorDetail['code'][]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** The server understood the request and declined it, so repeating it cannot succeed. */
export function isRefusal(error: unknown): boolean {
  const status = error instanceof AppError ? (error.status ?? 0) : 0;
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** The record is gone or no longer readable, so a cached copy must not be shown. */
export function isAccessDenied(error: unknown): boolean {
  return hasErrorCode(error, 'NOT_FOUND', 'FORBIDDEN');
}
