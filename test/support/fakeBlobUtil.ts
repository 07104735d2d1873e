/** The part of react-native-blob-util that the adapters use, over an in-memory file system. */
export function createFakeBlobUtil() {
  const contents = new Map();
  const fs = {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache', MainBundleDir: '/bundle' },
    asset: path => `bundle-assets://${path}`,
    isDir: async () => true,
    mkdir: async () => {},
    exists: async path => contents.has(path),
    unlink: async path => void contents.delete(path),
    readFile: async path => contents.get(path),
    stat: async path => ({ size: String(contents.get(path).length) }),
    cp: async (source, target) => void contents.set(target, contents.get(source)),
    async mv(source, target) {
      contents.set(target, contents.get(source));
      contents.delete(source);
    },
  };

  const blobUtil = {
    contents,
    fs,
    wrap: path => `ReactNativeBlobUtil-file://${path}`,
    ios: { excludeFromBackupKey: jest.fn() },
    /** The last request. `respond` and `fail` settle it, and `path` is its target file. */
    request: null,
    config: ({ path }) => ({
      fetch(_method, _url, _headers, body) {
        const task = new Promise((resolve, reject) => {
          blobUtil.request = {
            path,
            body,
            respond: (status, text) => resolve({ info: () => ({ status }), text: () => text }),
            fail: reject,
          };
        });
        function subscribeToProgress(_options, listener) {
          blobUtil.request.reportProgress = listener;
          return task;
        }
        return Object.assign(task, {
          progress: subscribeToProgress,
          uploadProgress: subscribeToProgress,
          cancel: () => blobUtil.request.fail(new Error('canceled')),
        });
      },
    }),
  };
  return blobUtil;
}
