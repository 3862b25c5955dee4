import type { KeyValueStore } from "@/src/shared/storage/keyValueStore";

// Other pages may share the origin.
const PREFIX = "pregnancy-guide-dads:";

export const store: KeyValueStore = {
  get: (key) => localStorage.getItem(PREFIX + key),
  set(key, value, alongside = []) {
    for (const [name, text] of [...alongside, [key, value] as const]) localStorage.setItem(PREFIX + name, text);
  },
  remove: (key) => localStorage.removeItem(PREFIX + key),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
  clear: () => store.keys().forEach(store.remove),
};
