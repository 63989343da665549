// expo-sqlite's native module over sql.js, which is real SQLite. Jest maps `./ExpoSQLite` here.

/** Lives on `globalThis`, so that it outlives `jest.resetModules()` as a disk outlives a process. */
const storage = (globalThis.sqliteStorage ??= {
  engine: require('sql.js/dist/sql-wasm-inline.js')(),
  files: new Map(),
  full: false,
  beforeCall: null,
});

export const disk = {
  /** Every write fails, and SQLite rolls the open transaction back by itself. */
  setFull(full) {
    storage.full = full;
  },
  /** Awaited before each statement, with its SQL: hang or throw in it to interrupt the caller. */
  setBeforeCall(hook) {
    storage.beforeCall = hook;
  },
  wipe() {
    for (const file of storage.files.values()) file.close();
    Object.assign(storage, { files: new Map(), full: false, beforeCall: null });
  },
  read(name = 'walks.db') {
    return storage.files.get(name).export();
  },
  async write(bytes, name = 'walks.db') {
    storage.files.set(name, new (await storage.engine).Database(bytes));
  },
};

function rollBack(file) {
  try {
    file.exec('ROLLBACK');
  } catch {
    // No transaction was open.
  }
}

async function beforeStatement(file, sql) {
  await storage.beforeCall?.(sql);
  if (!storage.full || !/^\s*(INSERT|UPDATE|REPLACE|CREATE|VACUUM)/i.test(sql)) return;
  rollBack(file);
  throw new Error('Error code 13: database or disk is full');
}

class NativeDatabase {
  constructor(path) {
    this.name = path.split('/').at(-1);
  }
  get file() {
    return storage.files.get(this.name);
  }
  async initAsync() {
    if (!this.file) await disk.write(undefined, this.name);
    // What a dead process had not committed is gone.
    rollBack(this.file);
  }
  async closeAsync() {}
  async execAsync(sql) {
    await beforeStatement(this.file, sql);
    this.file.exec(sql);
  }
  async prepareAsync(statement, sql) {
    Object.assign(statement, { sql, prepared: this.file.prepare(sql) });
  }
}

class NativeStatement {
  async runAsync({ file }, values, blobs, asArray) {
    await beforeStatement(file, this.sql);
    const params = { ...values, ...blobs };
    this.prepared.bind(asArray ? Object.values(params) : params);
    const firstRowValues = (await this.stepAsync()) ?? [];
    const [[lastInsertRowId, changes]] = file.exec('SELECT last_insert_rowid(), changes()')[0]
      .values;
    return { lastInsertRowId, changes, firstRowValues };
  }
  async stepAsync() {
    return this.prepared.step() ? this.prepared.get() : null;
  }
  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async resetAsync() {
    this.prepared.reset();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

export default { NativeDatabase, NativeStatement, ensureDatabasePathExistsAsync: async () => {} };
