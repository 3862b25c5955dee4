import RowButton from "@/src/components/buttons/RowButton";
import Card from "@/src/components/cards/Card";
import Page from "@/src/components/Page";
import type { ScreenProps } from "@/src/screens/routes";
import { ARTICLES } from "@/src/shared/content/articles";
import { useWords } from "@/src/shared/i18n/useWords";

export default function HandbookScreen({ navigation }: ScreenProps<"Handbook">) {
  const { t, locale } = useWords();
  return (
    <Page>
      <Card look="row">
        <RowButton
          icon="search"
          label={t("titles.Glossary")}
          details={[t("handbook.glossary")]}
          onPress={() => navigation.navigate("Glossary")}
          testID="handbook-glossary"
        />
      </Card>
      {ARTICLES.map(({ id, title, summary }) => (
        <Card key={id} look="row">
          <RowButton
            label={title[locale]}
            details={[summary[locale]]}
            onPress={() => navigation.navigate("Guide", { id })}
            testID={`handbook-${id}`}
          />
        </Card>
      ))}
    </Page>
  );
}
