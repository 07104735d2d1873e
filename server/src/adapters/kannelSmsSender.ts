import type { SmsSender } from './senders.ts';

/** Shorter than the app's 15-second request timeout, so that the user sees the cause. */
const TIMEOUT_MS = 10_000;

export interface KannelOptions {
  /** The address of the gateway's `/cgi-bin/sendsms`. */
  url: string;
  username: string;
  password: string;
  from?: string;
}

export function createKannelSmsSender({ url, username, password, from }: KannelOptions): SmsSender {
  return {
    async send(to, text) {
      // Coding 2 is UCS-2, which every script but ASCII needs.
      const coding = /^[\x20-\x7e]*$/.test(text) ? undefined : { coding: '2', charset: 'UTF-8' };
      const requestUrl = new URL(url);
      for (const [name, value] of Object.entries({
        username,
        password,
        to,
        text,
        ...(from && { from }),
        ...coding,
      })) {
        requestUrl.searchParams.set(name, value);
      }

      // The URL holds the password and the code, so no error may quote it.
      const response = await fetch(requestUrl, {
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch((error: Error) => {
        throw new Error(`The request to Kannel failed with ${error.name}`);
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`Kannel answered with status ${response.status}`);
    },
  };
}
