import type { DatabaseFile, SqlConnection, SqlValue } from "../services";
import { migrate } from "./migrations";

export type Database = {
  all: <Row>(sql: string, ...params: SqlValue[]) => Row[];
  run: (sql: string, ...params: SqlValue[]) => { lastInsertRowId: number };
  transaction: (work: () => void) => void;
  /** Deletes the file, even one that won't open. The next use starts an empty one. */
  erase: () => void;
};

/** One synchronous connection, opened on first use. Async transactions roll each other back. */
export function createDatabase(file: DatabaseFile): Database {
  let open: SqlConnection | undefined;
  const connection = (): SqlConnection => (open ??= connect(file));

  return {
    all: (sql, ...params) => connection().getAllSync(sql, params),
    run: (sql, ...params) => connection().runSync(sql, params),
    transaction: (work) => connection().withTransactionSync(work),
    erase: () => {
      open?.closeSync();
      open = undefined;
      file.remove();
    },
  };
}

function connect(file: DatabaseFile): SqlConnection {
  const connection = file.open();
  try {
    // Without secure_delete, deleted rows stay readable in the file.
    connection.execSync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    migrate(connection);
    return connection;
  } catch (error) {
    connection.closeSync();
    throw error;
  }
}
