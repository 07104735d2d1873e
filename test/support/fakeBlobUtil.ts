/** The part of react-native-blob-util that the adapters use, over an in-memory file system. */
export function createFakeBlobUtil() {
  const contents = new Map();
  const fs = {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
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
    ios: { excludeFromBackupKey: jest.fn() },
    /** The last request. `respond` and `fail` settle it, and `path` is its target file. */
    request: null,
    config: ({ path }) => ({
      fetch() {
        const task = new Promise((resolve, reject) => {
          blobUtil.request = {
            path,
            respond: status => resolve({ info: () => ({ status }) }),
            fail: reject,
          };
        });
        return Object.assign(task, {
          progress: () => task,
          cancel: () => blobUtil.request.fail(new Error('canceled')),
        });
      },
    }),
  };
  return blobUtil;
}
