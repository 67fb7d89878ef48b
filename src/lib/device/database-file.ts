import { deleteDatabaseSync, openDatabaseSync } from "expo-sqlite";
import type { DatabaseFile, SqlConnection } from "../services";

// On iOS, modules/no-backup keeps the folder that holds this file out of iCloud.
const NAME = "noonshade.db";

function open(): SqlConnection {
  return openDatabaseSync(NAME, { useNewConnection: true });
}

export const databaseFile: DatabaseFile = {
  open,
  remove: () => {
    // Deleting throws if there is no file, and opening makes one.
    open().closeSync();
    deleteDatabaseSync(NAME);
  },
};
