import { sharing } from "@/src/shared/device/sharing";
import { dayOf } from "@/src/shared/domain/calendarDay";
import { journalAsText } from "@/src/shared/domain/journal";
import { journalEntrySchema } from "@/src/shared/domain/records";
import { isBlank } from "@/src/shared/domain/typedText";
import { formatDate } from "@/src/shared/i18n/format";
import { i18n } from "@/src/shared/i18n/i18n";
import { createCollection } from "@/src/shared/state/collection";
import { dropDraftsOf } from "@/src/shared/state/drafts";
import { serviceCall } from "@/src/shared/state/serviceCall";
import { useSettings } from "@/src/shared/state/settings";

export const journal = createCollection({ name: "journal", schema: journalEntrySchema, idOf: ({ id }) => id });

/** Creates the entry, or changes the text of the one with this id, which keeps its week. */
export function saveEntry(id: string, week: number, text: string): boolean {
  const now = new Date().toISOString();
  return !isBlank(text) && journal.put({ id, week, createdAt: now, ...journal.get(id), text, updatedAt: now });
}

export function deleteEntry(id: string): boolean {
  const removed = journal.remove(id);
  if (removed) dropDraftsOf(id);
  return removed;
}

export const exportJournal = serviceCall("exportFailed", () => {
  const text = journalAsText(journal.all(), {
    heading: (week) => i18n.t("week.title", { week }),
    date: (moment) => formatDate(moment, "moment", useSettings.getState().locale),
  });
  return sharing.shareText(`journal-${dayOf(new Date())}.txt`, text);
});
