import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import CheckButton from "@/src/components/buttons/CheckButton";
import Card from "@/src/components/cards/Card";
import Page from "@/src/components/Page";
import CalendarSection, { type CalendarOffer } from "@/src/components/sections/CalendarSection";
import Txt from "@/src/components/Txt";
import NoteField from "@/src/screens/parts/NoteField";
import type { ScreenProps } from "@/src/screens/routes";
import { TASKS } from "@/src/shared/content/tasks";
import { suggestedStart } from "@/src/shared/domain/taskReminder";
import { useEnded, usePregnancy } from "@/src/shared/hooks/usePregnancy";
import { formatDate, formatTaskTiming } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { exportTask, openCalendar } from "@/src/shared/state/calendarExport";
import { useRecord } from "@/src/shared/state/collection";
import { setTaskDone, taskStates, updateTask } from "@/src/shared/state/tasks";
import { useState } from "react";

export default function TaskScreen({ route }: ScreenProps<"Task">) {
  const { t, locale } = useWords();
  const { dueDate } = usePregnancy();
  const ended = useEnded();
  const { id } = route.params;
  const state = useRecord(taskStates, id);
  const [offer, setOffer] = useState<CalendarOffer | null>(null);
  const task = TASKS.find((candidate) => candidate.id === id);
  if (!task) return null;

  const makeOffer = async () => {
    const calendarName = await openCalendar();
    if (calendarName === undefined) return;
    const madeAt = new Date();
    setOffer({ calendarName, madeAt, ...suggestedStart(dueDate, task.suggestedWeek, madeAt) });
  };

  const accept = async (start: Date) => {
    if (await exportTask(id, { title: task.title[locale], start })) setOffer(null);
  };

  return (
    <Page>
      <Card eyebrow={ended ? undefined : formatTaskTiming(task, t)} heading={task.title[locale]}>
        <Txt>{task.body[locale]}</Txt>
        <CheckButton
          label={t("checklist.done")}
          checked={state?.done ?? false}
          onChange={(done) => setTaskDone(id, done)}
          testID="task-done"
        />
      </Card>
      {offer && (
        <CalendarSection offer={offer} onSave={(start) => void accept(start)} onCancel={() => setOffer(null)} />
      )}
      {!offer && !ended && (
        <CapsuleButton
          icon="calendar-outline"
          label={t("checklist.addToCalendar")}
          onPress={() => void makeOffer()}
          testID="task-calendar"
        />
      )}
      {state?.reminderAt && (
        <Txt variant="small" tone="success" centred>
          {t("checklist.inCalendar", { moment: formatDate(new Date(state.reminderAt), "moment", locale) })}
        </Txt>
      )}
      <Card>
        <NoteField
          label={t("checklist.note")}
          field="taskNote"
          owner={id}
          saved={state?.note}
          onSave={(note) => updateTask(id, { note })}
          testID="task-note"
        />
      </Card>
    </Page>
  );
}
