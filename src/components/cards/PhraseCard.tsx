import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import Card from "@/src/components/cards/Card";
import Divider from "@/src/components/Divider";
import Txt from "@/src/components/Txt";
import type { Phrase } from "@/src/shared/domain/content";
import { useWords } from "@/src/shared/i18n/useWords";

interface PhraseCardProps {
  phrase: Phrase;
  onCopy: (text: string) => void;
}

export default function PhraseCard({ phrase: { good, bad, why }, onCopy }: PhraseCardProps) {
  const { t, locale } = useWords();
  return (
    <Card testID="phrase">
      <Txt variant="eyebrow" tone="success">
        {t("phrases.good")}
      </Txt>
      <Txt bold testID="phrase-good">
        {good[locale]}
      </Txt>
      <CapsuleButton
        kind="outlined"
        icon="copy-outline"
        label={t("phrases.copy")}
        subject={good[locale]}
        onPress={() => onCopy(good[locale])}
        testID="phrase-copy"
      />
      <Divider />
      <Txt variant="eyebrow" tone="accent">
        {t("phrases.bad")}
      </Txt>
      <Txt>{bad[locale]}</Txt>
      <Txt variant="small" tone="muted">
        {why[locale]}
      </Txt>
    </Card>
  );
}
