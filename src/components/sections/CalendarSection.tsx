import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import Card from "@/src/components/cards/Card";
import MomentField from "@/src/components/fields/MomentField";
import Problem from "@/src/components/Problem";
import Row from "@/src/components/Row";
import Txt from "@/src/components/Txt";
import { momentInputOf, parseMoment } from "@/src/shared/domain/calendarDay";
import { ALARM_MINUTES_BEFORE } from "@/src/shared/domain/taskReminder";
import { useWords } from "@/src/shared/i18n/useWords";
import { useState } from "react";

export interface CalendarOffer {
  calendarName: string;
  start: Date;
  /** The suggested Monday is over. */
  passed: boolean;
  madeAt: Date;
}

interface CalendarSectionProps {
  offer: CalendarOffer;
  onSave: (start: Date) => void;
  onCancel: () => void;
}

export default function CalendarSection({ offer, onSave, onCancel }: CalendarSectionProps) {
  const { t } = useWords();
  const [input, setInput] = useState(momentInputOf(offer.start));
  const start = parseMoment(input);
  const minutesAway = start ? (start.getTime() - offer.madeAt.getTime()) / 60_000 : Infinity;
  const past = minutesAway < 0;
  return (
    <Card heading={t("checklist.addToCalendar")}>
      {offer.passed && <Txt>{t("checklist.passed")}</Txt>}
      <MomentField value={input} onChange={(part, text) => setInput({ ...input, [part]: text })} testID="calendar" />
      {minutesAway < ALARM_MINUTES_BEFORE && <Problem>{t(past ? "checklist.past" : "checklist.soon")}</Problem>}
      <Txt variant="small" tone="muted">
        {t("checklist.target", { name: offer.calendarName })}
      </Txt>
      <Row even>
        <CapsuleButton kind="outlined" label={t("common.cancel")} onPress={onCancel} testID="calendar-cancel" />
        <CapsuleButton
          label={t("common.save")}
          disabled={!start || past}
          onPress={() => start && onSave(start)}
          testID="calendar-save"
        />
      </Row>
    </Card>
  );
}
