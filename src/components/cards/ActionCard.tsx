import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import Card from "@/src/components/cards/Card";
import Txt from "@/src/components/Txt";
import type { WeekText } from "@/src/shared/domain/content";
import { useWords } from "@/src/shared/i18n/useWords";

interface ActionCardProps {
  content: WeekText;
  browsing: boolean;
  done: boolean;
  onDoneChange: (done: boolean) => void;
}

export default function ActionCard({ content, browsing, done, onDoneChange }: ActionCardProps) {
  const { t, locale } = useWords();
  return (
    <Card
      look="marked"
      eyebrow={browsing ? t("week.actionElsewhere", { week: content.week }) : t("week.action")}
      heading={content.dadActionHeading[locale]}
      testID="week-action"
    >
      <Txt>{content.dadAction[locale]}</Txt>
      <CapsuleButton
        kind={done ? "outlined" : "filled"}
        icon={done ? "checkmark-circle" : undefined}
        label={t(done ? "week.markedDone" : "week.markDone")}
        onPress={() => onDoneChange(!done)}
        testID="week-done"
      />
    </Card>
  );
}
