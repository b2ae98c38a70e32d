// expo-sqlite's native module over sql.js, so that the library's own JavaScript and the real SQL both run.
// The disk is a global, so it outlives the `jest.resetModules()` that stands for killing the app.
import initSqlJs from 'sql.js/dist/sql-wasm.js';

// A commit takes `commitMs` on whichever timers are in use.
const SOUND_DISK = { isFull: false, isCorrupt: false, commitMs: 0, startsWith: null };

export const disk = (globalThis.sqliteDisk ??= { files: new Map(), ...SOUND_DISK });

/** The database file as it lies on the disk. This ends the connection, so kill the app next. */
export const databaseBytes = () => Buffer.from([...disk.files.values()][0].export());

export function wipeDisk() {
  disk.files.forEach((db) => db.close());
  disk.files.clear();
  Object.assign(disk, SOUND_DISK);
}

function isInTransaction(db) {
  try {
    db.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

function rollBack(db) {
  if (isInTransaction(db)) db.exec('ROLLBACK');
}

class NativeStatement {
  async runAsync({ db }, params, blobs, isArray) {
    this.statement.bind(isArray ? Object.values(params) : params);
    this.isDone = !this.statement.step();
    const firstRowValues = this.isDone ? [] : this.statement.get();
    return { firstRowValues, changes: db.getRowsModified(), lastInsertRowId: 0 };
  }

  async stepAsync() {
    this.isDone ||= !this.statement.step();
    return this.isDone ? null : this.statement.get();
  }

  async getAllAsync() {
    const rows = [];
    while (!this.isDone && this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }

  async initAsync() {
    const { Database } = await (globalThis.sqlJs ??= initSqlJs());
    if (!disk.files.has(this.path))
      disk.files.set(this.path, new Database(disk.startsWith && new Uint8Array(disk.startsWith)));
    this.db = disk.files.get(this.path);
    // A new connection starts as after a kill: nothing half written, and foreign keys off.
    rollBack(this.db);
    this.db.exec('PRAGMA foreign_keys = OFF');
  }

  async execAsync(source) {
    if (disk.isCorrupt) throw new Error('file is not a database');
    if (disk.commitMs > 0 && source === 'COMMIT')
      await new Promise((done) => setTimeout(done, disk.commitMs));
    if (disk.isFull && source === 'COMMIT') {
      rollBack(this.db);
      throw new Error('database or disk is full');
    }
    this.db.exec(source);
  }

  async prepareAsync(nativeStatement, source) {
    nativeStatement.statement = this.db.prepare(source);
  }

  async closeAsync() {
    this.db = null;
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  // One that exists in sql.js's own file system.
  defaultDatabaseDirectory: '/tmp',
  ensureDatabasePathExistsAsync: async () => {},
};
