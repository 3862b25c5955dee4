import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import EmptyNote from "@/src/components/EmptyNote";
import GroupTitle from "@/src/components/GroupTitle";
import ListPage from "@/src/components/ListPage";
import VisitRow from "@/src/screens/parts/VisitRow";
import type { ScreenProps } from "@/src/screens/routes";
import { momentAt } from "@/src/shared/domain/calendarDay";
import { useWords } from "@/src/shared/i18n/useWords";
import { useVisitIds } from "@/src/shared/state/appointments";
import { useToday } from "@/src/shared/state/today";

export default function AppointmentsScreen({ navigation }: ScreenProps<"Appointments">) {
  const { t } = useWords();
  const dawn = momentAt(useToday(), "00:00").toISOString();
  const upcoming = useVisitIds((date) => date >= dawn);
  const earlier = [...useVisitIds((date) => date < dawn)].reverse();
  const open = (id: string) => navigation.navigate("Visit", { id });

  return (
    <ListPage
      data={[...upcoming, ...earlier]}
      keyExtractor={(id) => id}
      renderItem={({ item }) => (
        <>
          {item === upcoming[0] && <GroupTitle>{t("visits.upcoming")}</GroupTitle>}
          {item === earlier[0] && <GroupTitle>{t("visits.earlier")}</GroupTitle>}
          <VisitRow id={item} onOpen={open} />
        </>
      )}
      ListHeaderComponent={
        <CapsuleButton
          icon="add"
          label={t("visits.add")}
          onPress={() => navigation.navigate("VisitForm")}
          testID="appointment-new"
        />
      }
      ListEmptyComponent={<EmptyNote icon="time-outline" text={t("visits.empty")} />}
    />
  );
}
