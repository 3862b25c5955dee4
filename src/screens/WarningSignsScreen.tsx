import Bullet from "@/src/components/Bullet";
import Card from "@/src/components/cards/Card";
import Page from "@/src/components/Page";
import Txt from "@/src/components/Txt";
import type { ScreenProps } from "@/src/screens/routes";
import { WARNING_SIGNS } from "@/src/shared/content/warningSigns";
import { useWords } from "@/src/shared/i18n/useWords";

export default function WarningSignsScreen({ route }: ScreenProps<"WarningSigns">) {
  const { locale } = useWords();
  const { intro, groups, closing } = WARNING_SIGNS[route.params.stage];
  return (
    <Page testID="warning-signs">
      <Txt>{intro[locale]}</Txt>
      {groups.map(({ heading, signs }) => (
        <Card key={heading.en} look="marked" heading={heading[locale]}>
          {signs.map((sign) => (
            <Bullet key={sign.en}>{sign[locale]}</Bullet>
          ))}
        </Card>
      ))}
      <Txt bold>{closing[locale]}</Txt>
    </Page>
  );
}
