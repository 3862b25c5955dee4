import GroupTitle from "@/src/components/GroupTitle";
import ListPage from "@/src/components/ListPage";
import ChecklistProgress from "@/src/screens/parts/ChecklistProgress";
import TaskRow from "@/src/screens/parts/TaskRow";
import type { ScreenProps } from "@/src/screens/routes";
import { TASKS } from "@/src/shared/content/tasks";
import { PRIORITIES } from "@/src/shared/domain/content";
import { useWords } from "@/src/shared/i18n/useWords";
import { COLUMN, SPACE } from "@/src/shared/theme/theme";
import { StyleSheet, View } from "react-native";

const ORDERED = [...TASKS].sort(
  (a, b) =>
    a.trimester - b.trimester ||
    PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) ||
    a.suggestedWeek - b.suggestedWeek,
);

export default function ChecklistScreen({ navigation }: ScreenProps<"Checklist">) {
  const { t } = useWords();
  const open = (id: string) => navigation.navigate("Task", { id });
  return (
    <>
      <View style={styles.progress}>
        <ChecklistProgress />
      </View>
      <ListPage
        data={ORDERED}
        renderItem={({ item, index }) => (
          <>
            {item.trimester !== ORDERED[index - 1]?.trimester && (
              <GroupTitle>{t("week.trimester", { trimester: item.trimester })}</GroupTitle>
            )}
            <TaskRow task={item} onOpen={open} />
          </>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { ...COLUMN, padding: SPACE.m, paddingBottom: SPACE.s } });
