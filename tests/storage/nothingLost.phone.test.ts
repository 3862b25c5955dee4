import { appointments, deleteAppointment, saveAppointment, setToldNotes } from "@/src/shared/state/appointments";
import { addBagItem, bagItems, updateBagItem } from "@/src/shared/state/bag";
import { drafts } from "@/src/shared/state/drafts";
import { deleteEntry, journal, saveEntry } from "@/src/shared/state/journal";
import { deleteEverything, openData } from "@/src/shared/state/lifecycle";
import { updateSettings, useSettings, useStoreStatus } from "@/src/shared/state/settings";
import { setTaskDone, taskStates, updateTask } from "@/src/shared/state/tasks";
import { topicStates, updateTopic } from "@/src/shared/state/topics";
import { doneActions, setActionDone } from "@/src/shared/state/weekActions";
import { store } from "@/src/shared/storage/store";
import { disk, resetDisk } from "@/tests/support/sqlite";
import * as fc from "fast-check";

jest.unmock("@/src/shared/storage/store");
jest.mock("expo-sqlite", () => jest.requireActual("@/tests/support/sqlite"));
jest.mock("react-native-uuid", () => ({ v4: () => `item${mockItems++}` }));
let mockItems = 0;

const COLLECTIONS = {
  journal,
  task: taskStates,
  appointment: appointments,
  bag: bagItems,
  topic: topicStates,
  action: doneActions,
  draft: drafts,
};
const DUE = "2027-06-01";
const VISIT = { type: "scan", date: "2027-01-12T08:30:00.000Z" };

/**
 * What a user can do. Each gives whether the app acknowledged it, the key that it concerns,
 * and the fields that must be there from then on (null for a deletion).
 */
const ACTIONS = {
  write: (id, text) => [saveEntry(id, 20, text), `journal/${id}`, { text }],
  erase: (id) => [journal.get(id) && deleteEntry(id), `journal/${id}`, null],
  tick: (id, _, done) => [setTaskDone(id, done), `task/${id}`, { done }],
  note: (id, note) => [updateTask(id, { note }), `task/${id}`, { note }],
  book: (id, place) => [saveAppointment(id, { ...VISIT, place }), `appointment/${id}`, { place }],
  told: (id, toldNotes) => [setToldNotes(id, toldNotes), `appointment/${id}`, { toldNotes }],
  unbook: (id) => [appointments.get(id) && deleteAppointment(id), `appointment/${id}`, null],
  add: () => [addBagItem("dad", "Socks"), `bag/item${mockItems - 1}`, { customLabel: "Socks" }],
  pack: (_, __, packed) => [updateBagItem("item0", { packed }), "bag/item0", { packed }],
  decide: (id, note) => [updateTopic(id, { note }), `topic/${id}`, { note }],
  act: () => [setActionDone(20, true), "action/20", { week: 20 }],
  draft: (_, text) => [drafts.put({ id: "journal/new", text }), "draft/journal/new", { text }],
  language: (_, __, ro) => {
    const locale = ro ? "ro" : "en";
    return [updateSettings({ locale }), "settings", { locale }];
  },
};

const DAMAGE = [(raw) => raw.slice(0, -1), () => "", () => "null", () => "[]", (raw) => raw.replace(/^{"\w+"/, '{"x"')];

const step = fc.record({
  kind: fc.oneof(
    { weight: 14, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 5, arbitrary: fc.constantFrom("restart", "restart", "damage") },
    { weight: 1, arbitrary: fc.constantFrom("restart", "restart", "deleteAll") },
  ),
  id: fc.constantFrom("a", "b", "c"),
  text: fc.string({ unit: "binary", maxLength: 20 }),
  flag: fc.boolean(),
  pick: fc.nat(100),
  // Which statements fail during the step: of what kind, after how many good ones, and how many in a row.
  fault: fc.option(
    fc.record({ sql: fc.constantFrom(/^SELECT/, /^(INSERT|DELETE)/), after: fc.nat(4), run: fc.constantFrom(1, 99) }),
    { freq: 2 },
  ),
});

test("through restarts, failed reads and writes, and damage, every acknowledged write is there", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await resetDisk();
  const seen = { acknowledged: 0, refused: 0, damaged: 0 };

  async function play(steps) {
    const promised = new Map();
    let damaged = [];
    mockItems = 0;
    disk.beforeStatement = () => {};
    store.keys();
    store.clear();
    openData();
    updateSettings({ dueDate: DUE });

    for (const { kind, id, text, flag, pick, fault } of steps) {
      disk.beforeStatement = () => {};
      const keys = [...promised.keys()].filter((key) => key !== "settings");
      if (kind === "damage" && keys.length > 0) {
        const key = keys[pick % keys.length];
        const raw = DAMAGE[pick % DAMAGE.length](store.get(key));
        store.set(key, raw);
        promised.delete(key);
        damaged.push(raw);
        seen.damaged += 1;
      } else if (kind === "deleteAll") {
        await deleteEverything();
        expect(store.keys()).toEqual([]);
        promised.clear();
        damaged = [];
        updateSettings({ dueDate: DUE });
      }

      let matching = 0;
      disk.beforeStatement = (sql) => {
        if (fault?.sql.test(sql) && ++matching > fault.after && matching <= fault.after + fault.run)
          throw new Error("I/O");
      };
      if (!(kind in ACTIONS)) {
        openData();
        // A failed read must never look like a first launch.
        expect(useStoreStatus.getState() === "unreadable" || useSettings.getState().dueDate === DUE).toBe(true);
        continue;
      }
      const [acknowledged, key, fields] = ACTIONS[kind](id, text, flag);
      seen[acknowledged ? "acknowledged" : "refused"] += 1;
      if (acknowledged && fields) promised.set(key, { ...promised.get(key), ...fields });
      else if (acknowledged) promised.delete(key);
    }

    disk.beforeStatement = () => {};
    openData();
    expect(useSettings.getState()).toMatchObject({ dueDate: DUE, ...promised.get("settings") });
    promised.delete("settings");
    const found = Object.entries(COLLECTIONS).flatMap(([name, collection]) =>
      Object.entries(collection.memory().getState()).map(([id, record]) => [`${name}/${id}`, record]),
    );
    expect(found.map(([key]) => key).sort()).toEqual([...promised.keys()].sort());
    expect(Object.fromEntries(found)).toMatchObject(Object.fromEntries(promised));
    const setAside = store.keys().filter((key) => key.startsWith("damaged/"));
    expect(setAside.map(store.get)).toEqual(expect.arrayContaining(damaged));
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), play), { seed: 1, numRuns: 1000 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(500);
});
