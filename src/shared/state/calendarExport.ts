import { calendar } from "@/src/shared/device/calendar";
import type { CalendarEvent } from "@/src/shared/device/services";
import { showToast } from "@/src/shared/state/notices";
import { serviceCall } from "@/src/shared/state/serviceCall";
import { taskStates, updateTask } from "@/src/shared/state/tasks";

async function gainAccess() {
  const access = await calendar.requestAccess();
  if (access !== "granted") showToast(access === "denied" ? "calendarDenied" : "calendarNeedsPhone");
  return access === "granted";
}

/** Asks for permission, and gives the name of the calendar that an event would go to. */
export const openCalendar = serviceCall("calendarFailed", async () =>
  (await gainAccess()) ? calendar.targetName() : undefined,
);

/** Updates the task's event if it still exists, and otherwise creates one. */
export const exportTask = serviceCall("calendarFailed", async (taskId: string, event: CalendarEvent) => {
  const known = taskStates.get(taskId)?.calendarEventId;
  const live = known && (await calendar.hasEvent(known)) ? known : null;
  if (live) await calendar.updateEvent(live, event);
  const calendarEventId = live ?? (await calendar.createEvent(event));

  const saved = updateTask(taskId, { calendarEventId, reminderAt: event.start.toISOString() });
  if (saved) showToast("calendarAdded");
  // The app could never find an event again whose id it failed to store.
  else if (!live) await calendar.removeEvent(calendarEventId);
  return saved;
});

export const removeExportedEvents = serviceCall("calendarFailed", async () => {
  if (!(await gainAccess())) return;
  const outcomes = await Promise.allSettled(
    taskStates.all().map(async ({ taskId, calendarEventId }) => {
      if (calendarEventId === null) return;
      if (await calendar.hasEvent(calendarEventId)) await calendar.removeEvent(calendarEventId);
      if (!updateTask(taskId, { calendarEventId: null, reminderAt: null })) throw new Error("Not saved.");
    }),
  );
  showToast(outcomes.every(({ status }) => status === "fulfilled") ? "eventsRemoved" : "calendarFailed");
});
