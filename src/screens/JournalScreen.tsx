import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import EmptyNote from "@/src/components/EmptyNote";
import GroupTitle from "@/src/components/GroupTitle";
import ListPage from "@/src/components/ListPage";
import EntryRow from "@/src/screens/parts/EntryRow";
import type { ScreenProps } from "@/src/screens/routes";
import { newestFirst } from "@/src/shared/domain/journal";
import { useExpecting, usePregnancy } from "@/src/shared/hooks/usePregnancy";
import { useWords } from "@/src/shared/i18n/useWords";
import { useRecords } from "@/src/shared/state/collection";
import { draftIdOf, useHasDraft } from "@/src/shared/state/drafts";
import { exportJournal, journal } from "@/src/shared/state/journal";

/** The whole journal or, from the Week tab, the notes of one week. */
export default function JournalScreen({ navigation, route }: ScreenProps<"Journal" | "WeekNotes">) {
  const { t } = useWords();
  const { week } = usePregnancy();
  const expecting = useExpecting();
  const resumable = useHasDraft(draftIdOf("journal"));
  const only = route.params?.week;
  const entries = newestFirst(Object.values(useRecords(journal)).filter((entry) => !only || entry.week === only));

  const open = (id: string) => navigation.navigate("Entry", { id });
  const write = expecting ? t("journal.write", { week }) : t("journal.writePlain");
  const empty = expecting ? t("journal.empty") : t("journal.emptyPlain");

  function start() {
    // The note goes under the current week, so that is the list to come back to.
    if (only) navigation.setParams({ week });
    navigation.navigate("Entry");
  }

  return (
    <ListPage
      data={entries}
      renderItem={({ item, index }) => (
        <>
          {expecting && item.week !== entries[index - 1]?.week && (
            <GroupTitle>{t("week.title", { week: item.week })}</GroupTitle>
          )}
          <EntryRow entry={item} onOpen={open} />
        </>
      )}
      ListHeaderComponent={
        <>
          <CapsuleButton
            icon="create-outline"
            label={resumable ? t("journal.resume") : write}
            onPress={start}
            testID="journal-new"
          />
          {!only && (
            <CapsuleButton
              kind="outlined"
              icon="share-outline"
              label={t("journal.export")}
              disabled={entries.length === 0}
              onPress={() => void exportJournal()}
              testID="journal-export"
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyNote icon="book-outline" text={only && only !== week ? t("journal.emptyWeek", { week: only }) : empty} />
      }
    />
  );
}
