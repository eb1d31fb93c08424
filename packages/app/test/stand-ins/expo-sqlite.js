// The native half of expo-sqlite, over real SQLite.
import { fileURLToPath } from 'node:url'
import { DatabaseSync } from '@photostructure/sqlite'

class NativeDatabase {
  constructor(databaseUri) {
    this.path = fileURLToPath(databaseUri)
  }

  async initAsync() {
    this.database = new DatabaseSync(this.path)
  }

  async execAsync(script) {
    this.database.exec(script)
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.database.prepare(sql)
  }

  async closeAsync() {
    this.database.close()
  }
}

class NativeStatement {
  async runAsync(nativeDatabase, paramsByIndex) {
    this.rows = this.statement.all(...Object.values(paramsByIndex))
    return { firstRowValues: Object.values(this.rows[0] ?? {}) }
  }

  async getColumnNamesAsync() {
    return Object.keys(this.rows[0] ?? {})
  }

  async getAllAsync() {
    return this.rows.slice(1).map(Object.values)
  }

  async finalizeAsync() {
    this.statement = null
  }
}

export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  async ensureDatabasePathExistsAsync() {},
}
