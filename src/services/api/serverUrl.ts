import { AppError } from '../../errors';

// React Native's URL class accepts any string, so the address is matched here.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

export function splitServerUrl(
  text: string,
): { origin: string; host: string; basePath: string } | null {
  const [, scheme = 'https', host, basePath = ''] = SERVER_URL_PATTERN.exec(text.trim()) ?? [];
  return host
    ? { origin: `${scheme}://${host}`.toLowerCase(), host: host.toLowerCase(), basePath }
    : null;
}

/** Turns a typed address into a base URL. Without a scheme it is `https://`. */
export function normaliseServerUrl(text: string, allowsPlainHttp: boolean): string {
  const parts = splitServerUrl(text);
  if (!parts || (parts.origin.startsWith('http:') && !allowsPlainHttp))
    throw new AppError('SERVER_URL_INVALID');
  return `${parts.origin}${parts.basePath}`;
}
