import { doneActionSchema } from "@/src/shared/domain/records";
import { createCollection } from "@/src/shared/state/collection";

export const doneActions = createCollection({
  name: "action",
  schema: doneActionSchema,
  idOf: ({ week }) => String(week),
});

export const setActionDone = (week: number, done: boolean) =>
  done ? doneActions.put({ week, doneAt: new Date().toISOString() }) : doneActions.remove(String(week));
