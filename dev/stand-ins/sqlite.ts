import type { Database, SqlJsStatic } from "sql.js";
import type { DatabaseFile, SqlConnection, SqlValue } from "@/lib/services";

type Options = {
  bytes?: Uint8Array;
  /** Called before each statement. Throwing makes that statement fail. */
  onStatement?: (sql: string) => void;
  onChange?: () => void;
};

/** Real SQLite in memory, behind the calls that expo-sqlite offers. */
export function sqliteFile(
  sqlJs: SqlJsStatic,
  { bytes, onStatement, onChange }: Options,
): DatabaseFile & { bytes: () => Uint8Array } {
  let db: Database = new sqlJs.Database(bytes);

  function all<Row>(sql: string, params: SqlValue[]): Row[] {
    onStatement?.(sql);
    const rows: Row[] = [];
    db.each(
      sql,
      params,
      (row) => rows.push(row as Row),
      () => undefined,
    );
    return rows;
  }

  const connection: SqlConnection = {
    getAllSync: all,
    execSync: (sql) => {
      onStatement?.(sql);
      db.exec(sql);
    },
    runSync: (sql, params) => {
      all(sql, params);
      return { lastInsertRowId: Number(db.exec("SELECT last_insert_rowid()")[0]?.values[0]?.[0]) };
    },
    withTransactionSync: (work) => {
      connection.execSync("BEGIN");
      try {
        work();
        connection.execSync("COMMIT");
      } catch (error) {
        db.exec("ROLLBACK");
        throw error;
      }
      onChange?.();
    },
    // The memory is the file, so it outlives the connection.
    closeSync: () => undefined,
  };

  return {
    open: () => connection,
    remove: () => {
      db.close();
      db = new sqlJs.Database();
      onChange?.();
    },
    bytes: () => {
      const exported = db.export();
      // Exporting reopens the database, which forgets the app's pragmas.
      db.exec("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
      return exported;
    },
  };
}
