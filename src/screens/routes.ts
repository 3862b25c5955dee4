import type { WarningStage } from "@/src/shared/domain/content";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** Every tab's stack knows every screen, so a link never has to leave its tab. */
export type Routes = {
  Week: undefined;
  WarningSigns: { stage: WarningStage };
  Changed: undefined;
  Checklist: undefined;
  Task: { id: string };
  Bag: undefined;
  Journal: undefined;
  WeekNotes: { week: number };
  Entry: { id: string } | undefined;
  More: undefined;
  Phrases: { week: number } | undefined;
  Appointments: undefined;
  Visit: { id: string };
  VisitForm: { id: string } | undefined;
  Together: undefined;
  Handbook: undefined;
  Guide: { id: string };
  Glossary: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Goes back once, however often it is tapped. */
export function leave(navigation: { isFocused(): boolean; goBack(): void }) {
  if (navigation.isFocused()) navigation.goBack();
}
