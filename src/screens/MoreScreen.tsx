import RowButton from "@/src/components/buttons/RowButton";
import Card from "@/src/components/cards/Card";
import Page from "@/src/components/Page";
import type { ScreenProps } from "@/src/screens/routes";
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
  return (
    <Page>
      {LINKS.map(([name, icon]) => (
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
