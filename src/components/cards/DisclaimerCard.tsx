import Card from "@/src/components/cards/Card";
import Txt from "@/src/components/Txt";
import { useWords } from "@/src/shared/i18n/useWords";

export default function DisclaimerCard() {
  const { t } = useWords();
  return (
    <Card testID="disclaimer">
      <Txt variant="small">{t("disclaimer.medical")}</Txt>
      <Txt variant="small">{t("disclaimer.alcohol")}</Txt>
    </Card>
  );
}
