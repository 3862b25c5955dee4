import QuietButton from "@/src/components/buttons/QuietButton";
import RowButton from "@/src/components/buttons/RowButton";
import ActionCard from "@/src/components/cards/ActionCard";
import Card from "@/src/components/cards/Card";
import PartnerCard from "@/src/components/cards/PartnerCard";
import Divider from "@/src/components/Divider";
import WeekHeader from "@/src/components/headers/WeekHeader";
import Page from "@/src/components/Page";
import CountdownSection from "@/src/components/sections/CountdownSection";
import SizeSection from "@/src/components/sections/SizeSection";
import Txt from "@/src/components/Txt";
import type { ScreenProps } from "@/src/screens/routes";
import { weekContent } from "@/src/shared/content/weeks/weekContent";
import { usePregnancy } from "@/src/shared/hooks/usePregnancy";
import { useWords } from "@/src/shared/i18n/useWords";
import { useRecord } from "@/src/shared/state/collection";
import { updateSettings, useSettings } from "@/src/shared/state/settings";
import { doneActions, setActionDone } from "@/src/shared/state/weekActions";
import { useRef, useState, type ComponentRef } from "react";
import type { ScrollView } from "react-native";

export default function WeekGuideScreen({ navigation }: ScreenProps<"Week">) {
  const { t, locale } = useWords();
  const now = usePregnancy();
  const sizeMode = useSettings((settings) => settings.sizeMode);
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  // Null follows today, so the week turns by itself.
  const [browsed, setBrowsed] = useState<number | null>(null);
  const week = browsed ?? now.week;
  const content = weekContent(week);
  const done = useRecord(doneActions, String(week)) !== undefined;

  function view(next: number) {
    setBrowsed(next === now.week ? null : next);
    page.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <WeekHeader viewed={week} current={now.week} age={now.age} dueDate={now.dueDate} onView={view} />
      <Page ref={page}>
        {now.overdue && (
          <Card look="warning" testID="week-overdue">
            <Txt bold>{t("week.overdue")}</Txt>
            <Txt>{t(now.postTerm ? "week.postTermNote" : "week.overdueNote")}</Txt>
          </Card>
        )}
        {now.early && (
          <Card look="soft" heading={t("week.earlyHeading")} testID="week-early">
            <Txt>{t("week.early")}</Txt>
          </Card>
        )}
        <SizeSection content={content} mode={sizeMode} onModeChange={(mode) => updateSettings({ sizeMode: mode })} />
        <CountdownSection dueDate={now.dueDate} daysToGo={now.daysToGo} progress={now.progress} />
        {content.milestone && (
          <Card look="soft" eyebrow={t("week.toast")} heading={content.toastHeading?.[locale]} testID="week-milestone">
            <Txt>{content.toast?.[locale]}</Txt>
            <Txt variant="small" tone="muted">
              {t("week.toastNote")}
            </Txt>
          </Card>
        )}
        <Card eyebrow={t("week.baby")} heading={content.babyHeading[locale]} testID="week-baby">
          <Txt>{content.baby[locale]}</Txt>
        </Card>
        <PartnerCard
          content={content}
          onWarningSigns={() => navigation.navigate("WarningSigns", { stage: "pregnancy" })}
        />
        <ActionCard
          content={content}
          browsing={week !== now.week}
          done={done}
          onDoneChange={(next) => setActionDone(week, next)}
        />
        {content.aroundNow && (
          <Card eyebrow={t("week.aroundNow")} testID="week-around">
            <Txt>{content.aroundNow[locale]}</Txt>
          </Card>
        )}
        <Card look="row">
          <RowButton
            icon="chatbubbles-outline"
            label={t("titles.Phrases")}
            onPress={() => navigation.navigate("Phrases", { week })}
            testID="week-phrases"
          />
          <Divider />
          <RowButton
            icon="create-outline"
            label={t("week.notes", { week })}
            onPress={() => navigation.navigate("WeekNotes", { week })}
            testID="week-journal"
          />
        </Card>
        <Txt variant="small" tone="muted" centred>
          {t("week.footnote")}
        </Txt>
        <QuietButton label={t("titles.Changed")} onPress={() => navigation.navigate("Changed")} testID="week-changed" />
      </Page>
    </>
  );
}
