import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import QuietButton from "@/src/components/buttons/QuietButton";
import RowButton from "@/src/components/buttons/RowButton";
import Card from "@/src/components/cards/Card";
import Divider from "@/src/components/Divider";
import TitleHeader from "@/src/components/headers/TitleHeader";
import Page from "@/src/components/Page";
import Txt from "@/src/components/Txt";
import type { ScreenProps } from "@/src/screens/routes";
import type { Change } from "@/src/shared/domain/settings";
import { useWords } from "@/src/shared/i18n/useWords";
import { removeExportedEvents } from "@/src/shared/state/calendarExport";
import { useRecords } from "@/src/shared/state/collection";
import { declareChange } from "@/src/shared/state/reminder";
import { taskStates } from "@/src/shared/state/tasks";

interface QuietWeekScreenProps extends ScreenProps<"Week"> {
  change: Change;
}

const STAGES = { born: "afterBirth", ended: "afterLoss", paused: "pregnancy" } as const;
const GUIDES = { born: "postpartum", ended: "loss" };

export default function QuietWeekScreen({ change, navigation }: QuietWeekScreenProps) {
  const { t } = useWords();
  const exported = Object.values(useRecords(taskStates)).some(({ calendarEventId }) => calendarEventId !== null);
  return (
    <>
      <TitleHeader title={t(`changed.heading.${change}`)} />
      <Page testID="week-quiet">
        <Card>
          <Txt>{t(`changed.text.${change}`)}</Txt>
          <Txt tone="muted">{t("changed.kept")}</Txt>
        </Card>
        <Card look="row">
          <RowButton
            icon="call-outline"
            tone="accent"
            label={t("titles.WarningSigns")}
            onPress={() => navigation.navigate("WarningSigns", { stage: STAGES[change] })}
            testID="week-warning-signs"
          />
          {change !== "paused" && (
            <>
              <Divider />
              <RowButton
                icon="library-outline"
                label={t(`changed.guide.${change}`)}
                onPress={() => navigation.navigate("Guide", { id: GUIDES[change] })}
                testID="changed-guide"
              />
            </>
          )}
        </Card>
        <Card>
          <Txt>{t("changed.events")}</Txt>
          {exported ? (
            <CapsuleButton
              kind="outlined"
              label={t("changed.removeEvents")}
              onPress={() => void removeExportedEvents()}
              testID="changed-remove-events"
            />
          ) : (
            <Txt tone="muted">{t("changed.noEvents")}</Txt>
          )}
        </Card>
        <QuietButton label={t("changed.undo")} onPress={() => declareChange(null)} testID="changed-undo" />
      </Page>
    </>
  );
}
