import type { Locale } from "@/src/shared/domain/locale";
import { i18n } from "@/src/shared/i18n/i18n";
import { createContext, useContext } from "react";

export const WordsContext = createContext({ t: i18n.getFixedT("en"), locale: "en" as Locale });

/** The translator and the current language. A context costs each row far less than its own subscription to i18next. */
export const useWords = () => useContext(WordsContext);
