import { store } from "@/src/shared/storage/store";
import { disk, resetDisk } from "@/tests/support/sqlite";

jest.unmock("@/src/shared/storage/store");
jest.mock("expo-sqlite", () => jest.requireActual("@/tests/support/sqlite"));

beforeEach(resetDisk);

const onDisk = (text) => [...disk.files.values()].some((file) => Buffer.from(file.export()).includes(text));

test("text comes back as it went in, and clearing leaves none of it in any file", () => {
  const text = "Secret'); DROP TABLE storage; -- ș👶";
  store.set("journal/a", text);
  store.set("journal/b", "Removed earlier");
  store.remove("journal/b");
  expect([store.keys(), store.get("journal/a"), store.get("journal/b")]).toEqual([["journal/a"], text, null]);
  expect([onDisk(text), onDisk("Removed earlier")]).toEqual([true, true]);

  store.clear();
  expect(store.keys()).toEqual([]);
  expect([onDisk(text), onDisk("Removed earlier")]).toEqual([false, false]);
  store.clear();
});

test("entries written alongside a marker are written with it or not at all", () => {
  disk.beforeStatement = (sql, [key]) => {
    if (sql.startsWith("INSERT") && key === "marker") throw new Error("disk full");
  };
  expect(() => store.set("marker", "true", [["item", "1"]])).toThrow("disk full");
  expect(store.keys()).toEqual([]);
  store.clear();
});
