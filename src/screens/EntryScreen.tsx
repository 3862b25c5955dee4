import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import ConfirmButton from "@/src/components/buttons/ConfirmButton";
import Card from "@/src/components/cards/Card";
import TextField from "@/src/components/fields/TextField";
import Page from "@/src/components/Page";
import Row from "@/src/components/Row";
import { leave, type ScreenProps } from "@/src/screens/routes";
import { useDraft } from "@/src/shared/hooks/useDraft";
import { useExpecting, usePregnancy } from "@/src/shared/hooks/usePregnancy";
import { useWords } from "@/src/shared/i18n/useWords";
import { useRecord } from "@/src/shared/state/collection";
import { deleteEntry, journal, saveEntry } from "@/src/shared/state/journal";
import { useState } from "react";
import uuid from "react-native-uuid";

export default function EntryScreen({ navigation, route }: ScreenProps<"Entry">) {
  const { t } = useWords();
  const now = usePregnancy();
  const expecting = useExpecting();
  const owner = route.params?.id;
  // Fixed when the editor opens: midnight cannot move the week, and a second Save finds the same id.
  const [entry] = useState(() => journal.get(owner ?? "") ?? { id: uuid.v4(), week: now.week });

  function leaveIf(worked: boolean) {
    if (worked) leave(navigation);
    return worked;
  }

  const note = useDraft({
    field: "journal",
    owner,
    saved: useRecord(journal, entry.id)?.text,
    onSave: (text) => leaveIf(saveEntry(entry.id, entry.week, text)),
  });

  return (
    <Page>
      <Card heading={expecting ? t("week.title", { week: entry.week }) : undefined}>
        <TextField
          multiline
          roomy
          autoFocus={!owner}
          label={t("journal.label")}
          hint={t("journal.draftKept")}
          testID="journal-text"
          {...note.input}
        />
        <CapsuleButton
          label={t("common.save")}
          disabled={!note.filled || !note.fits}
          onPress={note.submit}
          testID="journal-save"
        />
      </Card>
      <Row even>
        {note.changed && (
          <ConfirmButton
            label={t("journal.discard")}
            question={t("journal.discardQuestion")}
            detail={t("journal.noUndo")}
            answer={t("journal.discardYes")}
            onConfirm={() => leaveIf(note.discard())}
            testID="journal-discard"
          />
        )}
        {owner !== undefined && (
          <ConfirmButton
            label={t("common.delete")}
            question={t("journal.deleteQuestion")}
            detail={t("journal.noUndo")}
            onConfirm={() => leaveIf(deleteEntry(owner))}
            testID="journal-delete"
          />
        )}
      </Row>
    </Page>
  );
}
