import Card from "@/src/components/cards/Card";
import EmptyNote from "@/src/components/EmptyNote";
import SearchField from "@/src/components/fields/SearchField";
import ListPage, { byPosition } from "@/src/components/ListPage";
import Txt from "@/src/components/Txt";
import { GLOSSARY } from "@/src/shared/content/glossary";
import { searchGlossary } from "@/src/shared/domain/glossary";
import { useWords } from "@/src/shared/i18n/useWords";
import { useState } from "react";

export default function GlossaryScreen() {
  const { t, locale } = useWords();
  const [query, setQuery] = useState("");
  return (
    <ListPage
      data={searchGlossary(GLOSSARY, query, locale)}
      keyExtractor={byPosition}
      renderItem={({ item }) => (
        <Card look="row">
          <Txt bold level={2} testID="glossary-term">
            {item.term[locale]}
          </Txt>
          <Txt>{item.definition[locale]}</Txt>
        </Card>
      )}
      ListHeaderComponent={
        <SearchField label={t("handbook.search")} value={query} onChangeText={setQuery} testID="glossary-search" />
      }
      ListEmptyComponent={<EmptyNote icon="search" text={t("handbook.noMatch")} />}
    />
  );
}
