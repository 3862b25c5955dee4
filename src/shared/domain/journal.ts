import type { JournalEntry } from "@/src/shared/domain/records";

/** Latest week first, and within a week the latest entry first. */
export const newestFirst = (entries: readonly JournalEntry[]): JournalEntry[] =>
  [...entries].sort((a, b) => b.week - a.week || Date.parse(b.createdAt) - Date.parse(a.createdAt));

interface ExportWording {
  heading: (week: number) => string;
  date: (moment: Date) => string;
}

/** The journal as plain text, oldest first, under a heading for each week. */
export function journalAsText(entries: readonly JournalEntry[], { heading, date }: ExportWording): string {
  return newestFirst(entries)
    .reverse()
    .map((entry, index, all) => {
      const title = heading(entry.week);
      const top = entry.week === all[index - 1]?.week ? "" : `${title}\n${"=".repeat(title.length)}\n\n`;
      return `${top}${date(new Date(entry.createdAt))}\n${entry.text}\n`;
    })
    .join("\n");
}
