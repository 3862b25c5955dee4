import type { KeyValueStore } from "@/src/shared/storage/keyValueStore";
import { deleteDatabaseSync } from "expo-sqlite";
import { SQLiteStorage } from "expo-sqlite/kv-store";

const DATABASE = "pregnancy-guide-dads.db";

// Only the sync calls are used: the async ones open a connection of their own.
const database = new SQLiteStorage(DATABASE);

export const store: KeyValueStore = {
  get: (key) => database.getItemSync(key),
  // An updater runs inside a transaction, so everything is written at once, with one flush to disk.
  set: (key, value, alongside = []) =>
    database.setItemSync(key, () => {
      for (const entry of alongside) database.setItemSync(...entry);
      return value;
    }),
  remove: (key) => void database.removeItemSync(key),
  keys: () => database.getAllKeysSync(),
  // Deleted rows stay readable in the file, so the file goes. The next call opens a new one.
  clear() {
    database.closeSync();
    deleteDatabaseSync(DATABASE);
  },
};
