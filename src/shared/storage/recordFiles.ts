import { parseJson, setAside } from "@/src/shared/storage/damage";
import { store } from "@/src/shared/storage/store";
import type { Schema } from "yup";

/** Records of one kind, each stored as JSON under `<name>/<id>`. */
export interface RecordKind<Item> {
  name: string;
  schema: Schema<Item>;
  idOf: (item: Item) => string;
}

export type RecordsById<Item> = Readonly<Record<string, Item>>;

export const keyOf = ({ name }: { name: string }, id: string) => `${name}/${id}`;

/** Reads records one by one, so that trouble with one costs no other. */
export function readRecords<Item>(kind: RecordKind<Item>) {
  const records: Record<string, Item> = {};
  const trouble = { damaged: false, unreadable: false };
  const attempt = (read: () => void) => {
    try {
      read();
    } catch {
      trouble.unreadable = true;
    }
  };
  const readOne = (key: string) => {
    const raw = store.get(key);
    if (raw === null) return;
    const item = parseJson(raw);
    if (item && kind.schema.isValidSync(item, { strict: true }) && keyOf(kind, kind.idOf(item)) === key) {
      records[kind.idOf(item)] = item;
    } else {
      setAside(key, raw);
      trouble.damaged = true;
    }
  };

  attempt(() => {
    for (const key of store.keys()) if (key.startsWith(keyOf(kind, ""))) attempt(() => readOne(key));
  });
  return { records, ...trouble };
}
