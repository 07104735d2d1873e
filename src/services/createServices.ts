import type { i18n as I18n } from 'i18next';
import type { AppConfig } from '../config/appConfig';
import type { Device } from '../device/types';
import { createI18n } from '../i18n';
import { createTextReader, type TextReader } from './ocr/textReader';
import { createSession, type Session } from './session/createSession';

export interface Services {
  device: Device;
  config: AppConfig;
  session: Session;
  i18n: I18n;
  textReader: TextReader;
}

export function createServices(device: Device, config: AppConfig): Services {
  const session = createSession(device, config);
  const i18n = createI18n(session.store.getState().settings.language);
  session.store.subscribe(({ settings }) => {
    if (settings.language !== i18n.language) void i18n.changeLanguage(settings.language);
  });
  return { device, config, session, i18n, textReader: createTextReader(device) };
}
