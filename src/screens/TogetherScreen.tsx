import ListPage from "@/src/components/ListPage";
import Txt from "@/src/components/Txt";
import TopicRow from "@/src/screens/parts/TopicRow";
import { TOPICS } from "@/src/shared/content/topics";
import { useWords } from "@/src/shared/i18n/useWords";

export default function TogetherScreen() {
  const { t } = useWords();
  return (
    <ListPage
      data={TOPICS}
      initialNumToRender={2}
      renderItem={({ item }) => <TopicRow topic={item} />}
      ListHeaderComponent={<Txt tone="muted">{t("together.intro")}</Txt>}
    />
  );
}
