import Bullet from "@/src/components/Bullet";
import Card from "@/src/components/cards/Card";
import Page from "@/src/components/Page";
import Txt from "@/src/components/Txt";
import type { ScreenProps } from "@/src/screens/routes";
import { ARTICLES } from "@/src/shared/content/articles";
import { useWords } from "@/src/shared/i18n/useWords";
import { SPACE } from "@/src/shared/theme/theme";
import { StyleSheet } from "react-native";

export default function GuideScreen({ route }: ScreenProps<"Guide">) {
  const { t, locale } = useWords();
  const article = ARTICLES.find(({ id }) => id === route.params.id);
  if (!article) return null;

  const blocks = article.body[locale].split("\n").filter(Boolean);
  return (
    <Page>
      <Card eyebrow={t(`handbook.sections.${article.section}`)} heading={article.title[locale]} testID="guide">
        {blocks.map((block, index) => {
          if (block.startsWith("- ")) return <Bullet key={index}>{block.slice(2)}</Bullet>;
          if (!block.startsWith("## ")) return <Txt key={index}>{block}</Txt>;
          return (
            <Txt key={index} bold tone="accent" level={3} style={styles.heading}>
              {block.slice(3)}
            </Txt>
          );
        })}
      </Card>
      <Txt variant="small" tone="muted" centred>
        {t("disclaimer.medical")}
      </Txt>
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.s } });
