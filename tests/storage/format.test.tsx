import { QUESTIONS } from "@/src/shared/content/questions";
import { TASKS } from "@/src/shared/content/tasks";
import FORMAT_1_IDS from "@/tests/storage/format-1-ids.json";
import FORMAT_1 from "@/tests/storage/format-1.json";
import { allById, byId, launch, tap } from "@/tests/support/app";
import { phone } from "@/tests/support/standIns";
import { screen } from "@testing-library/react-native";

// These fixtures are what users have stored. Never edit them: a new format gets new ones.

test("format 1 opens whole and unchanged", async () => {
  await launch(FORMAT_1);
  expect(byId("week-number")).toHaveTextContent("Săptămâna 20");
  expect(byId("size-object")).toBeChecked();
  expect(byId("week-done")).toHaveTextContent(/Făcut/);
  expect(phone.scheduled).toMatchObject([{ weekday: 7, hour: 8, minute: 30 }]);

  await tap("tab-checklist");
  expect(byId("checklist-progress")).toHaveTextContent("1/51");
  await tap("task-open");
  expect(byId("task-note")).toHaveDisplayValue("Sunat luni");
  expect(screen.getByText(/18 ianuarie 2027, 19:00/)).toBeOnTheScreen();

  await tap("tab-bag");
  expect(byId("bag-count")).toHaveTextContent("1/2");
  expect(allById("bag-item")[0]).toHaveTextContent(/Căști/);
  expect(allById("bag-quantity")[1]).toHaveDisplayValue("4");

  await tap("tab-journal", "journal-entry");
  expect(byId("journal-text").props.value).toBe("A mișcat! 👶\n<b>{{count}}</b>");
  await tap("back", "journal-new");
  expect(byId("journal-text")).toHaveDisplayValue("Încă nescris");

  await tap("tab-more", "more-together");
  expect(byId("topic-names-decided")).toBeChecked();
  expect(byId("topic-names-note")).toHaveDisplayValue("Ilinca");

  await tap("back", "more-appointments", "appointment");
  expect(allById("question-check")[0]).toBeChecked();
  expect(["Sf. Maria", "Pot filma?"].flatMap((text) => screen.queryAllByText(text))).toHaveLength(2);
  expect(byId("appointment-told")).toHaveDisplayValue("Revenim în 4 săptămâni");

  expect(allById("data-notice")).toEqual([]);
  expect(Object.fromEntries(phone.stored)).toEqual(FORMAT_1);
});

test("every task and question that format 1 can refer to still exists", () => {
  expect(TASKS.map(({ id }) => id)).toEqual(expect.arrayContaining(FORMAT_1_IDS.tasks));
  expect(QUESTIONS.map(({ id }) => id)).toEqual(expect.arrayContaining(FORMAT_1_IDS.questions));
});
