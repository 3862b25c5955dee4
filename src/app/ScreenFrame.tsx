import KeyboardFrame from "@/src/app/KeyboardFrame";
import TitleHeader from "@/src/components/headers/TitleHeader";
import { leave, type Routes } from "@/src/screens/routes";
import { useWords, WordsContext } from "@/src/shared/i18n/useWords";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactNode } from "react";

interface ScreenFrameProps {
  name: keyof Routes;
  /** The first screen of its tab, with nothing to go back to. */
  first: boolean;
  children: ReactNode;
}

/** The frame of a screen inside a tab. The Week tab draws its own header. */
export default function ScreenFrame({ name, first, children }: ScreenFrameProps) {
  const navigation = useNavigation();
  // The screen in front changes language at once, and the hidden ones just after it.
  const latest = useWords();
  const deferred = useDeferredValue(latest);
  const words = useIsFocused() ? latest : deferred;
  return (
    <WordsContext value={words}>
      <KeyboardFrame>
        {name !== "Week" && (
          <TitleHeader title={words.t(`titles.${name}`)} onBack={first ? undefined : () => leave(navigation)} />
        )}
        {children}
      </KeyboardFrame>
    </WordsContext>
  );
}
