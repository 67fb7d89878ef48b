import { get, set } from "idb-keyval";
import type initSqlJs from "sql.js";
import type { DatabaseFile } from "@/lib/services";
import { sqliteFile } from "./sqlite";

const KEY = "noonshade.db";
const SAVE_AFTER_MS = 150;

declare global {
  /** Read by the benchmark and the browser tests. */
  var previewDatabase: { statements: number; isSaved: boolean };
}

/** SQLite for the preview, copied to IndexedDB after each change so that it survives a reload. */
export async function browserDatabase(): Promise<DatabaseFile> {
  const init: typeof initSqlJs = require("sql.js/dist/sql-wasm-browser.js");
  const [sqlJs, bytes] = await Promise.all([
    init({ locateFile: () => require("sql.js/dist/sql-wasm-browser.wasm") }),
    get<Uint8Array>(KEY),
  ]);

  let saving: ReturnType<typeof setTimeout>;
  globalThis.previewDatabase = { statements: 0, isSaved: true };
  const save = async (): Promise<void> => {
    const turn = saving;
    await set(KEY, file.bytes());
    previewDatabase.isSaved = turn === saving;
  };
  const file = sqliteFile(sqlJs, {
    bytes,
    onStatement: () => previewDatabase.statements++,
    onChange: () => {
      clearTimeout(saving);
      previewDatabase.isSaved = false;
      saving = setTimeout(save, SAVE_AFTER_MS);
    },
  });
  return file;
}
