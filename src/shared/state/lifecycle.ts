import { sharing } from "@/src/shared/device/sharing";
import { forgetCollections, rereadCollections } from "@/src/shared/state/collection";
import { forgetUnstoredDrafts } from "@/src/shared/state/drafts";
import { NO_NOTICES, showToast, useNotices } from "@/src/shared/state/notices";
import { syncReminder, useReminderHint } from "@/src/shared/state/reminder";
import { loadSettings } from "@/src/shared/state/settings";
import { refreshToday } from "@/src/shared/state/today";
import { store } from "@/src/shared/storage/store";

/** Starts from what is stored. Only the settings are read here; the other records follow at first use. */
export function openData() {
  useNotices.setState(NO_NOTICES);
  useReminderHint.setState(null, true);
  forgetCollections();
  forgetUnstoredDrafts();
  refreshToday();
  loadSettings();
}

/** Takes in what another browser tab has stored, so that this one never writes an older copy over it. */
export function rereadData() {
  loadSettings();
  rereadCollections();
}

/** Removes the last export and settles the reminder. It runs after launch and after "Delete all". */
export async function tidyDevice() {
  try {
    sharing.removeSharedFiles();
  } catch {
    showToast("exportNotRemoved");
  }
  await syncReminder();
}

export async function deleteEverything() {
  try {
    store.clear();
  } catch {
    showToast("notDeleted");
    return;
  }
  openData();
  await tidyDevice();
}
