import Card from "@/src/components/cards/Card";
import Touch from "@/src/components/Touch";
import Txt from "@/src/components/Txt";
import type { JournalEntry } from "@/src/shared/domain/records";
import { opening } from "@/src/shared/domain/typedText";
import { formatDate } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { draftIdOf, useHasDraft } from "@/src/shared/state/drafts";

interface EntryRowProps {
  entry: JournalEntry;
  onOpen: (id: string) => void;
}

export default function EntryRow({ entry, onOpen }: EntryRowProps) {
  const { t, locale } = useWords();
  const unsaved = useHasDraft(draftIdOf("journal", entry.id));
  const date = formatDate(new Date(entry.createdAt), "moment", locale);
  const start = opening(entry.text, 140);
  return (
    <Touch
      label={[date, start, unsaved && t("journal.unsaved")].filter(Boolean).join(". ")}
      onPress={() => onOpen(entry.id)}
      testID="journal-entry"
    >
      <Card look="row">
        <Txt variant="small" tone="muted">
          {date}
        </Txt>
        <Txt>{start}</Txt>
        {unsaved && (
          <Txt variant="small" bold tone="warning">
            {t("journal.unsaved")}
          </Txt>
        )}
      </Card>
    </Touch>
  );
}
