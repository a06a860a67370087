/** File contents by path. Directories map to null. */
export const fileSystem = new Map<string, string | null>();

function assertAbsent(path: string) {
  if (fileSystem.has(path)) {
    throw new Error(`An item with the same name already exists: ${path}`);
  }
}

/** Follows the library's iOS behaviour, which is the stricter: no call overwrites its destination. */
const blobUtil = {
  fetch: jest.fn(),
  wrap: (path: string) => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { CacheDir: '/app/Caches', DocumentDir: '/app/My Documents' },
    df: jest.fn(async () => ({ free: 1e10 })),
    exists: async (path: string) => fileSystem.has(path),
    ls: async (directory: string) =>
      [...fileSystem.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    stat: async (path: string) => ({ size: fileSystem.get(path)?.length }),
    async mkdir(path: string) {
      assertAbsent(path);
      fileSystem.set(path, null);
    },
    cp: jest.fn(async (source: string, destination: string) => {
      assertAbsent(destination);
      fileSystem.set(destination, fileSystem.get(source));
    }),
    async mv(source: string, destination: string) {
      assertAbsent(destination);
      fileSystem.set(destination, fileSystem.get(source));
      fileSystem.delete(source);
    },
    async unlink(path: string) {
      if (!fileSystem.delete(path)) {
        throw new Error(`Failed to delete ${path}`);
      }
    },
  },
};

export default blobUtil;
