export interface AppConfig {
  /** The address offered on the sign-in screen. If it is empty, the user must enter one. */
  defaultServerUrl: string;
  allowsPlainHttp: boolean;
}

/** Set this to the ministry's `https://` address before building a release for it. */
const RELEASE_SERVER_URL = '';

export const appConfig: AppConfig = __DEV__
  ? { defaultServerUrl: 'http://127.0.0.1:4000', allowsPlainHttp: true }
  : { defaultServerUrl: RELEASE_SERVER_URL, allowsPlainHttp: false };
