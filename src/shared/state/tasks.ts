import { taskStateSchema, type TaskState } from "@/src/shared/domain/records";
import { createCollection } from "@/src/shared/state/collection";

export const taskStates = createCollection({ name: "task", schema: taskStateSchema, idOf: ({ taskId }) => taskId });

const UNTOUCHED = { done: false, doneAt: null, note: "", calendarEventId: null, reminderAt: null };

export const updateTask = (taskId: string, patch: Partial<TaskState>) =>
  taskStates.put({ taskId, ...UNTOUCHED, ...taskStates.get(taskId), ...patch });

export const setTaskDone = (taskId: string, done: boolean) =>
  updateTask(taskId, { done, doneAt: done ? new Date().toISOString() : null });
