import RowButton from "@/src/components/buttons/RowButton";
import Card from "@/src/components/cards/Card";
import Divider from "@/src/components/Divider";
import Txt from "@/src/components/Txt";
import type { WeekText } from "@/src/shared/domain/content";
import { useWords } from "@/src/shared/i18n/useWords";

interface PartnerCardProps {
  content: WeekText;
  onWarningSigns: () => void;
}

export default function PartnerCard({ content, onWarningSigns }: PartnerCardProps) {
  const { t, locale } = useWords();
  return (
    <Card eyebrow={t("week.partner")} testID="week-partner">
      <Txt>
        <Txt bold>{t("week.body")}</Txt> {content.partner[locale]}
      </Txt>
      <Txt>
        <Txt bold>{t("week.feelings")}</Txt> {content.partnerFeelings[locale]}
      </Txt>
      <Divider />
      <RowButton
        icon="call-outline"
        tone="accent"
        label={t("titles.WarningSigns")}
        onPress={onWarningSigns}
        testID="week-warning-signs"
      />
    </Card>
  );
}
