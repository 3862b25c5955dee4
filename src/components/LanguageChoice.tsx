import Choice from "@/src/components/Choice";
import { LOCALES, type Locale } from "@/src/shared/domain/locale";
import { useWords } from "@/src/shared/i18n/useWords";

interface LanguageChoiceProps {
  onChange: (locale: Locale) => void;
}

/** Each language is named in itself, so that he can always find his own. */
const NAMES = { en: "English", ro: "Română" };

export default function LanguageChoice({ onChange }: LanguageChoiceProps) {
  const { t, locale } = useWords();
  return (
    <Choice
      joined
      label={t("common.language")}
      options={LOCALES}
      value={locale}
      nameOf={(option) => NAMES[option]}
      onChange={onChange}
      testID="language"
    />
  );
}
