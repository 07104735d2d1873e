import type { Device, KeyValueStorage, PdfViewProps } from '../../src/device/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { files } from './files';
import { getLocation } from './location';
import { images } from './images';
import { loadModel } from './loadModel';
import { pickers } from './pickers';

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}:${key}`),
  };
}

function BrowserPdfView({ uri }: PdfViewProps) {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;
}

/** Stand-ins for the phone, built on browser APIs. */
export function createBrowserDevice(): Device {
  return {
    secureStorage: createLocalStorage('keychain'),
    storage: createLocalStorage('storage'),
    files,
    pickers,
    biometrics: {
      isAvailable: async () => true,
      authenticate: async ({ title }) => confirm(`Simulated fingerprint: ${title}`),
    },
    async getIdentity() {
      const deviceId = localStorage.getItem('deviceId') ?? crypto.randomUUID();
      localStorage.setItem('deviceId', deviceId);
      return { deviceId, deviceName: 'Browser preview' };
    },
    getLocale: () => navigator.language,
    openSystemSettings: async () => alert("This opens the phone's settings."),
    subscribeToNetworkChange(listener) {
      const controller = new AbortController();
      for (const name of ['online', 'offline'])
        addEventListener(name, listener, { signal: controller.signal });
      return () => controller.abort();
    },
    PdfView: BrowserPdfView,
    DatePicker: BrowserDatePicker,
    getLocation,
    images,
    loadModel,
  };
}
