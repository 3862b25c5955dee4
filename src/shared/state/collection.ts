import { tryToSave, useNotices } from "@/src/shared/state/notices";
import { isOnboarded } from "@/src/shared/state/settings";
import { keyOf, readRecords, type RecordKind, type RecordsById } from "@/src/shared/storage/recordFiles";
import { store } from "@/src/shared/storage/store";
import { createStore, useStore, type StoreApi } from "zustand";

/** The records of one kind. They are read at first use, and each change goes to storage before memory. */
export interface Collection<Item> {
  memory(): StoreApi<RecordsById<Item>>;
  all(): Item[];
  get(id: string): Item | undefined;
  put(item: Item): boolean;
  /** Adds those of `items` that are not stored yet, and sets the `marker` key in the same write. */
  addMissing(items: readonly Item[], marker: string): boolean;
  remove(id: string): boolean;
}

const loaded = new Set<{ reread(): void; forget(): void }>();

export function createCollection<Item>(kind: RecordKind<Item>): Collection<Item> {
  let cache: StoreApi<RecordsById<Item>> | undefined;

  function read() {
    const { records, damaged, unreadable } = readRecords(kind);
    // The first use is often inside a render, where no other store may change.
    if (damaged) void Promise.resolve().then(() => useNotices.setState({ damaged }));
    if (unreadable) void Promise.resolve().then(() => useNotices.setState({ unreadable }));
    return { records, whole: !unreadable };
  }

  function reread() {
    if (!cache) return;
    const { records, whole } = read();
    cache.setState(whole ? records : { ...cache.getState(), ...records }, true);
  }

  const handle = { reread, forget: () => (cache = undefined) };

  function memory() {
    loaded.add(handle);
    return (cache ??= createStore<RecordsById<Item>>(() => read().records));
  }

  const get = (id: string) => memory().getState()[id];

  const change = (write: () => void) => isOnboarded() && tryToSave(write);

  /** A stored record that is not in memory could not be read, so it must not be written over. */
  function writableKey(id: string) {
    const key = keyOf(kind, id);
    if (get(id) === undefined && store.get(key) !== null) throw new Error("The record has not been read.");
    return key;
  }

  return {
    memory,
    get,
    all: () => Object.values(memory().getState()),
    put: (item) =>
      change(() => {
        const id = kind.idOf(kind.schema.validateSync(item, { strict: true }));
        store.set(writableKey(id), JSON.stringify(item));
        memory().setState({ [id]: item });
      }),
    addMissing: (items, marker) =>
      change(() => {
        const missing = items
          .map((item) => [kind.idOf(item), item] as const)
          .filter(([id]) => get(id) === undefined && store.get(keyOf(kind, id)) === null);
        const entries = missing.map(([id, item]) => [keyOf(kind, id), JSON.stringify(item)] as const);
        store.set(marker, "true", entries);
        memory().setState(Object.fromEntries(missing));
      }),
    remove: (id) =>
      get(id) === undefined ||
      change(() => {
        store.remove(keyOf(kind, id));
        const { [id]: _removed, ...rest } = memory().getState();
        memory().setState(rest, true);
      }),
  };
}

export function rereadCollections() {
  useNotices.setState({ unreadable: false });
  loaded.forEach((collection) => collection.reread());
}

export const forgetCollections = () => loaded.forEach((collection) => collection.forget());

export const useRecords = <Item>(collection: Collection<Item>) => useStore(collection.memory());

export const useRecord = <Item>(collection: Collection<Item>, id: string) =>
  useStore(collection.memory(), (records) => records[id]);
