import DisclaimerCard from "@/src/components/cards/DisclaimerCard";
import LanguageChoice from "@/src/components/LanguageChoice";
import Page from "@/src/components/Page";
import DatingSection from "@/src/components/sections/DatingSection";
import Txt from "@/src/components/Txt";
import { useWords } from "@/src/shared/i18n/useWords";
import { seedBagOnce } from "@/src/shared/state/bag";
import { changeLocale } from "@/src/shared/state/reminder";
import { updateSettings } from "@/src/shared/state/settings";
import { useToday } from "@/src/shared/state/today";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet, View } from "react-native";

export default function OnboardingScreen() {
  const { t } = useWords();
  const today = useToday();
  return (
    <Page>
      <View style={styles.top}>
        <View>
          <Txt variant="lead" centred style={styles.capitals}>
            {t("onboarding.top")}
          </Txt>
          <Txt variant="display" level={1} centred style={styles.capitals}>
            {t("onboarding.bottom")}
          </Txt>
        </View>
        <LanguageChoice onChange={changeLocale} />
      </View>
      <DatingSection
        heading={t("onboarding.question")}
        today={today}
        onSave={(dueDate) => updateSettings({ dueDate }) && seedBagOnce()}
      >
        <DisclaimerCard />
      </DatingSection>
      <Txt variant="small" tone="muted" centred>
        {t("onboarding.promise")}
      </Txt>
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "center", gap: SPACE.s, paddingTop: SPACE.s },
  capitals: { textTransform: "uppercase", letterSpacing: 0.5 },
});
