import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import Card from "@/src/components/cards/Card";
import Choice from "@/src/components/Choice";
import MomentField from "@/src/components/fields/MomentField";
import TextField from "@/src/components/fields/TextField";
import Page from "@/src/components/Page";
import Row from "@/src/components/Row";
import { leave, type ScreenProps } from "@/src/screens/routes";
import { momentInputOf, parseMoment } from "@/src/shared/domain/calendarDay";
import { APPOINTMENT_TYPES } from "@/src/shared/domain/content";
import { singleLine } from "@/src/shared/domain/typedText";
import { useDraft } from "@/src/shared/hooks/useDraft";
import { useWords } from "@/src/shared/i18n/useWords";
import { appointments, saveAppointment } from "@/src/shared/state/appointments";
import { useRecord } from "@/src/shared/state/collection";
import { draftIdOf, dropDraft, keepDraft, useDraftText } from "@/src/shared/state/drafts";
import { useToday } from "@/src/shared/state/today";
import { useState } from "react";
import uuid from "react-native-uuid";

export default function VisitFormScreen({ navigation, route }: ScreenProps<"VisitForm">) {
  const { t } = useWords();
  const today = useToday();
  const owner = route.params?.id;
  const [id] = useState(() => owner ?? uuid.v4());
  const stored = useRecord(appointments, id);
  const ids = {
    type: draftIdOf("visitType", owner),
    date: draftIdOf("visitDate", owner),
    time: draftIdOf("visitTime", owner),
  };
  const saved = stored ? momentInputOf(new Date(stored.date)) : { date: today, time: "09:00" };
  const when = { date: useDraftText(ids.date) ?? saved.date, time: useDraftText(ids.time) ?? saved.time };
  const chosen = useDraftText(ids.type);
  const type = APPOINTMENT_TYPES.find((option) => option === chosen) ?? stored?.type ?? "scan";
  const moment = parseMoment(when);

  function save(text: string) {
    if (!moment || !saveAppointment(id, { type, date: moment.toISOString(), place: singleLine(text) })) return false;
    Object.values(ids).forEach(dropDraft);
    if (owner) leave(navigation);
    else if (navigation.isFocused()) navigation.replace("Visit", { id });
    return true;
  }

  const place = useDraft({ field: "place", owner, saved: stored?.place, onSave: save });

  const cancel = () => Object.values(ids).every(dropDraft) && place.discard() && leave(navigation);

  return (
    <Page>
      <Card>
        <Choice
          label={t("visits.type")}
          options={APPOINTMENT_TYPES}
          value={type}
          nameOf={(option) => t(`visits.types.${option}`)}
          onChange={(option) => keepDraft(ids.type, option)}
          testID="appointment-type"
        />
        <MomentField value={when} onChange={(part, text) => keepDraft(ids[part], text)} testID="appointment" />
        <TextField label={t("visits.place")} testID="appointment-place" {...place.input} />
        <Row even>
          <CapsuleButton kind="outlined" label={t("common.cancel")} onPress={cancel} testID="appointment-cancel" />
          <CapsuleButton
            label={t("common.save")}
            disabled={!moment || !place.fits}
            onPress={place.submit}
            testID="appointment-save"
          />
        </Row>
      </Card>
    </Page>
  );
}
