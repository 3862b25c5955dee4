import { store } from "@/src/shared/storage/store";

/** Undefined for text that is not JSON. The parser's error is dropped, since it quotes the text. */
export function parseJson(raw: string): unknown {
  try {
    return JSON.parse(raw);
  } catch {
    return undefined;
  }
}

/**
 * Copies damaged text to a key of its own, then puts the `replacement` (or nothing) in its place.
 * If a write fails, the text stays where it was and the next launch tries again.
 */
export function setAside(key: string, raw: string, replacement?: string) {
  console.warn("Dropped an invalid record.");
  try {
    let copy = 1;
    while (![null, raw].includes(store.get(`damaged/${copy}/${key}`))) copy += 1;
    store.set(`damaged/${copy}/${key}`, raw);
    if (replacement === undefined) store.remove(key);
    else store.set(key, replacement);
  } catch {
    console.warn("Could not set the record aside.");
  }
}
