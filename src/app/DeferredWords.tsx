import { useWords, WordsContext } from "@/src/shared/i18n/useWords";
import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, type ReactNode } from "react";

interface DeferredWordsProps {
  children: ReactNode;
}

/** Lets the screen in front change language at once, and the hidden ones just after it. */
export default function DeferredWords({ children }: DeferredWordsProps) {
  const words = useWords();
  const deferred = useDeferredValue(words);
  return <WordsContext value={useIsFocused() ? words : deferred}>{children}</WordsContext>;
}
