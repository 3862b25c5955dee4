import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import RowButton from "@/src/components/buttons/RowButton";
import Card from "@/src/components/cards/Card";
import EmptyNote from "@/src/components/EmptyNote";
import GroupTitle from "@/src/components/GroupTitle";
import ListPage from "@/src/components/ListPage";
import type { ScreenProps } from "@/src/screens/routes";
import { dayOf } from "@/src/shared/domain/calendarDay";
import { formatDate } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { appointments } from "@/src/shared/state/appointments";
import { useRecords } from "@/src/shared/state/collection";
import { useToday } from "@/src/shared/state/today";

export default function AppointmentsScreen({ navigation }: ScreenProps<"Appointments">) {
  const { t, locale } = useWords();
  const today = useToday();
  const byDate = Object.values(useRecords(appointments)).sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  const upcoming = byDate.filter(({ date }) => dayOf(new Date(date)) >= today);
  const earlier = byDate.slice(0, byDate.length - upcoming.length).reverse();

  return (
    <ListPage
      data={[...upcoming, ...earlier]}
      renderItem={({ item }) => (
        <>
          {item === upcoming[0] && <GroupTitle>{t("visits.upcoming")}</GroupTitle>}
          {item === earlier[0] && <GroupTitle>{t("visits.earlier")}</GroupTitle>}
          <Card look="row">
            <RowButton
              label={t(`visits.types.${item.type}`)}
              details={[formatDate(new Date(item.date), "moment", locale), item.place]}
              onPress={() => navigation.navigate("Visit", { id: item.id })}
              testID="appointment"
            />
          </Card>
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
