import ConfirmButton from "@/src/components/buttons/ConfirmButton";
import QuietButton from "@/src/components/buttons/QuietButton";
import Card from "@/src/components/cards/Card";
import DisclaimerCard from "@/src/components/cards/DisclaimerCard";
import ReminderCard from "@/src/components/cards/ReminderCard";
import LanguageChoice from "@/src/components/LanguageChoice";
import Page from "@/src/components/Page";
import DatingSection from "@/src/components/sections/DatingSection";
import Txt from "@/src/components/Txt";
import type { ScreenProps } from "@/src/screens/routes";
import { useExpecting, usePregnancy } from "@/src/shared/hooks/usePregnancy";
import { useWords } from "@/src/shared/i18n/useWords";
import { deleteEverything } from "@/src/shared/state/lifecycle";
import { showToast } from "@/src/shared/state/notices";
import { changeLocale, changeReminder, useReminderHint } from "@/src/shared/state/reminder";
import { saveDueDate, useSettings } from "@/src/shared/state/settings";
import { useToday } from "@/src/shared/state/today";

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useWords();
  const today = useToday();
  const { dueDate } = usePregnancy();
  const expecting = useExpecting();
  const reminder = useSettings((settings) => settings.weeklyReminder);
  const hint = useReminderHint();

  return (
    <Page>
      <Card heading={t("common.language")}>
        <LanguageChoice onChange={changeLocale} />
      </Card>
      {/* After a change the form starts empty, so that it does not tell him how far along she would be. */}
      <DatingSection
        key={dueDate}
        heading={t(expecting ? "settings.dueDate" : "settings.startAgain")}
        today={today}
        stored={expecting ? dueDate : undefined}
        onSave={(next) => saveDueDate(next) && showToast("saved")}
      />
      <DisclaimerCard />
      {expecting && (
        <ReminderCard
          reminder={reminder}
          hint={hint && t(`messages.${hint}`)}
          onChange={(patch) => void changeReminder(patch)}
        />
      )}
      <Card heading={t("settings.data")}>
        <Txt variant="small">{t("settings.dataNote")}</Txt>
        <ConfirmButton
          label={t("settings.deleteAll")}
          question={t("settings.deleteQuestion")}
          detail={t("settings.deleteDetail")}
          onConfirm={() => void deleteEverything()}
          testID="settings-delete"
        />
      </Card>
      <QuietButton
        label={t("titles.Changed")}
        onPress={() => navigation.navigate("Changed")}
        testID="settings-changed"
      />
    </Page>
  );
}
