import RowButton from "@/src/components/buttons/RowButton";
import Card from "@/src/components/cards/Card";
import Page from "@/src/components/Page";
import type { ScreenProps } from "@/src/screens/routes";
import { useEnded } from "@/src/shared/hooks/usePregnancy";
import { useWords } from "@/src/shared/i18n/useWords";

const LINKS = [
  ["Phrases", "chatbubbles-outline"],
  ["Appointments", "time-outline"],
  ["Together", "people-outline"],
  ["Handbook", "library-outline"],
  ["Settings", "settings-outline"],
] as const;

export default function MoreScreen({ navigation }: ScreenProps<"More">) {
  const { t } = useWords();
  const ended = useEnded();
  return (
    <Page>
      {LINKS.filter(([name]) => !ended || name !== "Phrases").map(([name, icon]) => (
        <Card key={name} look="row">
          <RowButton
            icon={icon}
            label={t(`titles.${name}`)}
            details={[t(`more.${name}`)]}
            onPress={() => navigation.navigate(name)}
            testID={`more-${name.toLowerCase()}`}
          />
        </Card>
      ))}
    </Page>
  );
}
