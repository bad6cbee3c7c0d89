const files = new Map();

function getChildPaths(directory) {
  return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
}

function hasPath(path) {
  return files.has(path) || getChildPaths(path).length > 0;
}

function assertExists(path) {
  if (!hasPath(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

const operations = {
  exists: hasPath,
  mkdir() {},
  stat: path => ({size: Buffer.byteLength(files.get(path))}),
  writeFile(path, content) {
    files.set(path, content);
  },
  readFile(path) {
    assertExists(path);
    return files.get(path);
  },
  readdir(directory) {
    assertExists(directory);
    return getChildPaths(directory).map(
      path => path.slice(directory.length + 1).split('/')[0],
    );
  },
  unlink(path) {
    assertExists(path);
    [path, ...getChildPaths(path)].forEach(child => files.delete(child));
  },
  moveFile(sourcePath, targetPath) {
    assertExists(sourcePath);
    if (hasPath(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    files.set(targetPath, files.get(sourcePath));
    files.delete(sourcePath);
  },
};

const mocks = Object.fromEntries(
  Object.keys(operations).map(name => [name, jest.fn()]),
);

class File {
  constructor(uri) {
    this.path = decodeURIComponent(new URL(uri).pathname);
  }

  async text() {
    return operations.readFile(this.path);
  }

  write(content) {
    operations.writeFile(this.path, content);
  }
}

/** react-native-fs and expo-file-system in memory. As on iOS, `moveFile` does not overwrite. */
export const fakeFileSystem = {
  files,
  expoModule: {File},
  module: {
    DocumentDirectoryPath: '/My App/Documents',
    CachesDirectoryPath: '/My App/Caches',
    TemporaryDirectoryPath: '/My App/tmp',
    ...mocks,
  },
  reset() {
    files.clear();
    for (const [name, operation] of Object.entries(operations)) {
      mocks[name].mockReset();
      mocks[name].mockImplementation(async (...args) => operation(...args));
    }
  },
};
