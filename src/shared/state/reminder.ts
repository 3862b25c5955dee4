import { reminders } from "@/src/shared/device/reminders";
import type { Locale } from "@/src/shared/domain/locale";
import type { Change, WeeklyReminder } from "@/src/shared/domain/settings";
import { i18n } from "@/src/shared/i18n/i18n";
import { showToast, type MessageKey } from "@/src/shared/state/notices";
import { updateSettings, useSettings, useStoreStatus } from "@/src/shared/state/settings";
import { useToday } from "@/src/shared/state/today";
import { create } from "zustand";

/** Why the toggle went back to off, for Settings to show beside it. */
export const useReminderHint = create<MessageKey | null>(() => null);

const wanted = () => useSettings.getState().weeklyReminder;

const record = (patch: Partial<WeeklyReminder>) => updateSettings({ weeklyReminder: { ...wanted(), ...patch } });

const wording = () => i18n.t("notification", { returnObjects: true });

function revert(hint: MessageKey) {
  record({ enabled: false });
  useReminderHint.setState(hint, true);
}

/** Schedules the reminder if it is wanted and allowed, and returns its id. */
async function scheduleIfWanted(mayPrompt: boolean): Promise<string | null> {
  if (!wanted().enabled) return null;
  try {
    const access = await (mayPrompt ? reminders.requestAccess(wording()) : reminders.currentAccess());
    // He may have switched it off while the prompt was open.
    if (!wanted().enabled) return null;
    if (access === "granted") return await reminders.schedule(wanted(), wording());
    revert(access === "denied" ? "reminderDenied" : "reminderNeedsPhone");
  } catch {
    revert("reminderFailed");
    showToast("reminderFailed");
  }
  return null;
}

async function reconcile(mayPrompt: boolean) {
  if (useStoreStatus.getState() !== "open") return;
  const notificationId = await scheduleIfWanted(mayPrompt);
  if (notificationId === null) await reminders.cancel();
  if (notificationId !== wanted().notificationId) record({ notificationId });
}

let queue = Promise.resolve();

/** Makes the phone agree with the settings. Calls run in turn, so the last change wins. */
export const syncReminder = (mayPrompt = false) =>
  (queue = queue.then(() => reconcile(mayPrompt)).catch(() => showToast("reminderNotCancelled")));

export async function changeReminder(patch: Partial<WeeklyReminder>) {
  useReminderHint.setState(null, true);
  if (record(patch)) await syncReminder(patch.enabled);
}

/** The reminder's text is fixed when it is scheduled, so a new language schedules it again. */
export function changeLocale(locale: Locale) {
  if (updateSettings({ locale }) && wanted().enabled) void syncReminder();
}

/** Records "Something has changed", or with null undoes it. Either way the reminder is off. */
export function declareChange(change: Change | null): boolean {
  const stops = change === "born" || change === "ended";
  const stoppedOn = stops ? (useSettings.getState().stoppedOn ?? useToday.getState()) : null;
  const saved = updateSettings({ change, stoppedOn, weeklyReminder: { ...wanted(), enabled: false } });
  if (saved) void syncReminder();
  return saved;
}
