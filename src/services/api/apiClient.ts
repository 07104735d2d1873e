import createClient, { type Client } from 'openapi-fetch';
import { AppError, toErrorDetail, type ErrorDetail } from '../../errors';
import type { paths } from '../../types/api';

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  idempotencyKey?: string;
  /** Overrides the 15-second default for a call that is slow by nature. */
  timeoutMs?: number;
  /** Called after each request with its error, or with null on success. */
  onResult?(error: ErrorDetail | null): void;
}

export const REQUEST_TIMEOUT_MS = 15_000;

/** A body without our error shape comes from a proxy or a captive portal, not from our server. */
export function parseErrorResponse(status: number, body: string): AppError {
  try {
    const { code, params } = JSON.parse(body) as Partial<ErrorDetail>;
    return code && params ? new AppError(code, params, status) : new AppError('UNREACHABLE');
  } catch {
    return new AppError('UNREACHABLE');
  }
}

/** Resolves only with a complete JSON success. The timeout covers the body as well as the headers. */
async function fetchJson(request: Request, timeoutMs: number): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    if (!response.ok) throw parseErrorResponse(response.status, body);
    if (!response.headers.get('content-type')?.includes('json')) throw new AppError('UNREACHABLE');
    return new Response(body, { status: response.status });
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('UNREACHABLE');
  } finally {
    clearTimeout(timer);
  }
}

/** A typed client whose calls reject with an `AppError` on any failure. */
export function createApiClient({
  serverUrl,
  token,
  idempotencyKey,
  timeoutMs = REQUEST_TIMEOUT_MS,
  onResult,
}: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    headers: { authorization: token && `Bearer ${token}`, 'idempotency-key': idempotencyKey },
    async fetch(request) {
      try {
        const response = await fetchJson(request, timeoutMs);
        onResult?.(null);
        return response;
      } catch (error) {
        onResult?.(toErrorDetail(error));
        throw error;
      }
    },
  });
}

export type ApiCall<Data> = Promise<{ data?: Data }>;

export async function getData<Data>(call: ApiCall<Data>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new AppError('UNEXPECTED');
  return data;
}
