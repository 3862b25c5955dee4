import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import Card from "@/src/components/cards/Card";
import Page from "@/src/components/Page";
import Txt from "@/src/components/Txt";
import type { ScreenProps } from "@/src/screens/routes";
import { CHANGES, type Change } from "@/src/shared/domain/settings";
import { useWords } from "@/src/shared/i18n/useWords";
import { declareChange } from "@/src/shared/state/reminder";

export default function ChangedScreen({ navigation }: ScreenProps<"Changed">) {
  const { t } = useWords();

  function choose(change: Change) {
    if (!navigation.isFocused() || !declareChange(change)) return;
    navigation.popToTop();
    navigation.getParent()?.navigate("WeekTab");
  }

  return (
    <Page>
      <Card>
        <Txt>{t("changed.intro")}</Txt>
        {CHANGES.map((change) => (
          <CapsuleButton
            key={change}
            kind="outlined"
            label={t(`changed.options.${change}`)}
            onPress={() => choose(change)}
            testID={`changed-${change}`}
          />
        ))}
      </Card>
    </Page>
  );
}
