// The phone's files, kept on a global so that they outlive a killed app. Like the real module, this refuses
// a missing parent, an existing destination and the deletion of nothing, and copies and moves asynchronously.
const ROOTS = { cache: 'file:///cache', document: 'file:///documents' };

/** `files` maps a URI to a list of Buffers. Writes fail once `freeBytes` is used up. */
export const storage = (globalThis.phoneStorage ??= {
  files: new Map(),
  directories: new Set(Object.values(ROOTS)),
  freeBytes: Infinity,
  openHandles: 0,
  // The URIs of files that an Android provider streams. `copy` gives them as empty, with no error.
  streamed: new Set(),
});

export function wipeFiles() {
  storage.files.clear();
  storage.streamed.clear();
  Object.assign(storage, { directories: new Set(Object.values(ROOTS)), freeBytes: Infinity, openHandles: 0 });
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

function spend(bytes) {
  if (bytes > storage.freeBytes) throw new Error('ENOSPC (No space left on device)');
  storage.freeBytes -= bytes;
}

function makeRoom(path, intermediates) {
  const parent = parentOf(path);
  if (storage.directories.has(parent)) return;
  if (!intermediates) throw new Error(`The folder ${parent} does not exist`);
  makeRoom(parent, true);
  storage.directories.add(parent);
}

class Entry {
  constructor(...parts) {
    this.path = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
  }

  get name() {
    return this.path.slice(parentOf(this.path).length + 1);
  }

  mustExist() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return storage.directories.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists`);
    makeRoom(this.path, intermediates);
    storage.directories.add(this.path);
  }

  list() {
    this.mustExist();
    const within = (paths) => [...paths].filter((path) => parentOf(path) === this.path);
    return [
      ...within(storage.directories).map((path) => new Directory(path)),
      ...within(storage.files.keys()).map((path) => new File(path)),
    ];
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    storage.directories.delete(this.path);
  }
}

export class File extends Entry {
  get uri() {
    return this.path;
  }

  get exists() {
    return storage.files.has(this.path);
  }

  get extension() {
    return this.name.match(/\.[^.]*$/)?.[0] ?? '';
  }

  get size() {
    return this.exists ? this.bytesSync().length : 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists`);
    makeRoom(this.path, intermediates);
    storage.files.set(this.path, []);
  }

  write(content, { append = false } = {}) {
    if (!this.exists || !append) this.create({ overwrite: true });
    const bytes = Buffer.from(content);
    spend(bytes.length);
    storage.files.get(this.path).push(bytes);
  }

  bytesSync() {
    this.mustExist();
    const pieces = storage.files.get(this.path);
    return pieces.length === 1 ? pieces[0] : Buffer.concat(pieces);
  }

  textSync() {
    return this.bytesSync().toString();
  }

  open() {
    const bytes = this.bytesSync();
    storage.openHandles += 1;
    return {
      offset: 0,
      readBytes(length) {
        this.offset += length;
        return bytes.subarray(this.offset - length, this.offset);
      },
      close() {
        storage.openHandles -= 1;
      },
    };
  }

  delete() {
    this.mustExist();
    storage.files.delete(this.path);
  }

  async copy(destination, { overwrite = false } = {}) {
    await Promise.resolve();
    const bytes = storage.streamed.has(this.path) ? '' : this.bytesSync();
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    target.create({ overwrite });
    target.write(bytes);
    this.copiedTo = target.path;
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.path = this.copiedTo;
  }
}

export const Paths = { cache: new Directory(ROOTS.cache), document: new Directory(ROOTS.document) };
