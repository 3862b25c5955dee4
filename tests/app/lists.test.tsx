import { BAG_ITEMS } from "@/src/shared/content/bagItems";
import { PHRASES } from "@/src/shared/content/phrases";
import {
  allById,
  byId,
  doubleTap,
  launchDueIn,
  pick,
  restart,
  stored,
  storedOf,
  tap,
  type,
  wait,
} from "@/tests/support/app";
import { phone } from "@/tests/support/standIns";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

beforeEach(() => launchDueIn(140));

describe("the checklist", () => {
  test("puts what must be done first", async () => {
    await tap("tab-checklist");
    const priorities = screen.getAllByText(/ · Week/).map(({ children }) => children[0].split(" ")[0]);
    expect(priorities.join(" ")).toMatch(/^(Must )+(Should ?)+/);
  });

  test("keeps an over-long note as a draft, and saves it once it fits", async () => {
    await tap("tab-checklist", "task-open");
    await type("task-note", "Ring first");
    await type("task-note", "x".repeat(1001));
    expect(screen.getByText(/1,001 of 1,000/)).toBeOnTheScreen();
    expect(storedOf("task")).toMatchObject([{ note: "Ring first" }]);
    await restart();
    await tap("tab-checklist", "task-open");
    expect(byId("task-note").props.value).toHaveLength(1001);
    await type("task-note", "Short");
    expect([storedOf("task")[0].note, storedOf("draft")]).toEqual(["Short", []]);
  });
});

describe("the bag", () => {
  beforeEach(() => tap("tab-bag"));

  test("is seeded once", async () => {
    expect(storedOf("bag")).toHaveLength(BAG_ITEMS.length);
    BAG_ITEMS.forEach(({ id }) => phone.stored.delete(`bag/${id}`));
    await restart();
    await tap("tab-bag");
    expect(byId("bag-count")).toHaveTextContent("0/0");
  });

  test("restores only what is missing", async () => {
    await type("bag-quantity", "7");
    await tap(allById("bag-delete")[1], "bag-restore");
    expect(storedOf("bag")).toHaveLength(BAG_ITEMS.length);
    expect(stored(`bag/${BAG_ITEMS[0].id}`).qty).toBe(7);
  });

  test.each([[["0"]], [["1", "10", "100"]], [["2", "2.5"]]])("refuses the quantity typed as %j", async (keystrokes) => {
    for (const text of keystrokes) await type("bag-quantity", text);
    expect(screen.getByText("Use a whole number from 1 to 99.")).toBeOnTheScreen();
    expect(stored(`bag/${BAG_ITEMS[0].id}`).qty).toBe(BAG_ITEMS[0].qty);
  });

  test("deletes one item for a double tap, though the next row takes its place", async () => {
    await wait(1000);
    await tap("bag-delete", "bag-delete");
    expect(storedOf("bag")).toHaveLength(BAG_ITEMS.length - 1);
  });

  test("adds one tidy item for a double tap", async () => {
    await type("bag-new", "  Căști   $t(x) ");
    await doubleTap("bag-add");
    expect(storedOf("bag").filter(({ custom }) => custom)).toMatchObject([{ customLabel: "Căști $t(x)" }]);
    expect(byId("bag-new")).toHaveDisplayValue("");
  });
});

describe("appointments", () => {
  beforeEach(() => tap("tab-more", "more-appointments", "appointment-new"));

  test("keep notes and ticks through a change of type, and ask before they go", async () => {
    await pick("appointment-date", "2027-01-12");
    await pick("appointment-time", "2001-01-15T10:30");
    await type("appointment-place", " Sf. Maria ");
    await doubleTap("appointment-save");
    await type("question-new", "Can I film?");
    await tap("question-add", "question-check");
    await type("appointment-told", "Come back in four weeks");
    await tap("appointment-edit", "appointment-type-checkup", "appointment-save");
    await restart();
    expect(storedOf("appointment")).toMatchObject([
      {
        type: "checkup",
        date: "2027-01-12T08:30:00.000Z",
        place: "Sf. Maria",
        askedQuestionIds: [expect.any(String)],
        ownQuestions: ["Can I film?"],
        toldNotes: "Come back in four weeks",
      },
    ]);

    await tap("tab-more", "more-appointments", "appointment");
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(1);
    await tap("question-delete");
    expect(storedOf("appointment")[0].ownQuestions).toEqual([]);
    await tap("appointment-delete", "confirm-yes");
    expect(screen.getByText(/^No appointments yet/)).toBeOnTheScreen();
  });

  test("can be saved without a place, and have theirs cleared", async () => {
    await tap("appointment-save", "appointment-edit");
    await type("appointment-place", "Room 4");
    await tap("appointment-save", "appointment-edit");
    await type("appointment-place", "");
    await tap("appointment-save");
    expect(storedOf("appointment")).toMatchObject([{ place: "" }]);
    expect(storedOf("draft")).toEqual([]);
  });

  test("keep a half-filled form through Back, until he cancels", async () => {
    await pick("appointment-date", "2027-01-12");
    await tap("appointment-type-other", "back", "appointment-new");
    expect(byId("appointment-type-other")).toBeChecked();
    expect(byId("appointment-date")).toHaveTextContent("Tuesday 12 January 2027");
    await tap("appointment-cancel");
    expect([...storedOf("draft"), ...storedOf("appointment")]).toEqual([]);
  });

  test("refuse a place of 81 characters, and keep it", async () => {
    await type("appointment-place", "x".repeat(81));
    expect(byId("appointment-save")).toBeDisabled();
    await tap("back", "appointment-new");
    expect(screen.getByText(/81 of 80/)).toBeOnTheScreen();
  });
});

test("a topic keeps its status and note", async () => {
  await tap("tab-more", "more-together", "topic-names-decided");
  await type("topic-names-note", "Ilinca");
  await restart();
  await tap("tab-more", "more-together");
  expect(byId("topic-names-decided")).toBeChecked();
  expect(byId("topic-names-note")).toHaveDisplayValue("Ilinca");
});

test("phrases filter by topic, and the result of Copy is announced", async () => {
  await tap("tab-more", "more-phrases", "phrases-by-topic", "phrases-topic-waiting", "phrase-copy");
  expect(phone.clipboard).toBe(PHRASES.find(({ topic }) => topic === "waiting").good.en);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Copied");
  phone.broken.add("copy");
  await tap("phrase-copy");
  expect(byId("toast")).toHaveTextContent(/Could not copy/);
});

test("the glossary searches as he types", async () => {
  await tap("tab-more", "more-handbook", "handbook-glossary");
  await type("glossary-search", " CONTRACTIONS");
  expect(allById("glossary-term")[0]).toHaveTextContent("Contractions");
  await type("glossary-search", "zzz");
  expect(screen.getByText(/No term matches/)).toBeOnTheScreen();
});
