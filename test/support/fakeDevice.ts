import type { Device } from '../../src/device/types';

export function createFakeStorage() {
  const entries = new Map();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async key => void entries.delete(key),
  };
}

/** An in-memory phone. Passing the same one to a new session simulates a restart. */
export function createFakeDevice() {
  const storedFiles = new Map();
  const device = {
    secureStorage: createFakeStorage(),
    storage: createFakeStorage(),
    files: {
      getUri: async key => (storedFiles.has(key) ? `file:///${key}` : null),
      list: async () => [...storedFiles].map(([key, file]) => ({ key, ...file })),
      remove: async key => void storedFiles.delete(key),
      upload: jest.fn(),
      download: jest.fn(async key => {
        storedFiles.set(key, { sizeBytes: 1, modifiedAt: Date.now() });
        return { status: 200, body: '' };
      }),
      share: jest.fn(),
      save: jest.fn(),
    },
    pickers: { camera: jest.fn(), photos: jest.fn(), files: jest.fn() },
    biometrics: { isAvailable: jest.fn(async () => false), authenticate: jest.fn() },
    getIdentity: async () => ({ deviceId: 'test-device', deviceName: 'Test phone' }),
    getLocale: () => 'en-GB',
    openSystemSettings: jest.fn(),
    subscribeToNetworkChange: () => () => {},
    PdfView: () => null,
    DatePicker: () => null,
    getLocation: jest.fn(),
    images: { readPixels: jest.fn(), rotate: jest.fn(), compress: jest.fn() },
    loadModel: jest.fn(),
  } satisfies Device;
  return { ...device, storedFiles };
}
