import ScreenFrame from "@/src/app/ScreenFrame";
import type { TabName } from "@/src/app/tabs";
import AppointmentsScreen from "@/src/screens/AppointmentsScreen";
import BagScreen from "@/src/screens/BagScreen";
import ChangedScreen from "@/src/screens/ChangedScreen";
import ChecklistScreen from "@/src/screens/ChecklistScreen";
import EntryScreen from "@/src/screens/EntryScreen";
import GlossaryScreen from "@/src/screens/GlossaryScreen";
import GuideScreen from "@/src/screens/GuideScreen";
import HandbookScreen from "@/src/screens/HandbookScreen";
import JournalScreen from "@/src/screens/JournalScreen";
import MoreScreen from "@/src/screens/MoreScreen";
import PhrasesScreen from "@/src/screens/PhrasesScreen";
import type { Routes } from "@/src/screens/routes";
import SettingsScreen from "@/src/screens/SettingsScreen";
import TaskScreen from "@/src/screens/TaskScreen";
import TogetherScreen from "@/src/screens/TogetherScreen";
import VisitFormScreen from "@/src/screens/VisitFormScreen";
import VisitScreen from "@/src/screens/VisitScreen";
import WarningSignsScreen from "@/src/screens/WarningSignsScreen";
import WeekScreen from "@/src/screens/WeekScreen";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

interface TabStackProps {
  first: TabName;
}

const Stack = createNativeStackNavigator<Routes>();

/** With inline requires, `getComponent` leaves a screen and its content unloaded until it is opened. */
export default function TabStack({ first }: TabStackProps) {
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route: { name }, children }) => (
        <ScreenFrame name={name} first={name === first}>
          {children}
        </ScreenFrame>
      )}
    >
      <Stack.Screen name="Week" getComponent={() => WeekScreen} />
      <Stack.Screen name="WarningSigns" getComponent={() => WarningSignsScreen} />
      <Stack.Screen name="Changed" getComponent={() => ChangedScreen} />
      <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} />
      <Stack.Screen name="Task" getComponent={() => TaskScreen} />
      <Stack.Screen name="Bag" getComponent={() => BagScreen} />
      <Stack.Screen name="Journal" getComponent={() => JournalScreen} />
      <Stack.Screen name="WeekNotes" getComponent={() => JournalScreen} />
      <Stack.Screen name="Entry" getComponent={() => EntryScreen} />
      <Stack.Screen name="More" getComponent={() => MoreScreen} />
      <Stack.Screen name="Phrases" getComponent={() => PhrasesScreen} />
      <Stack.Screen name="Appointments" getComponent={() => AppointmentsScreen} />
      <Stack.Screen name="Visit" getComponent={() => VisitScreen} />
      <Stack.Screen name="VisitForm" getComponent={() => VisitFormScreen} />
      <Stack.Screen name="Together" getComponent={() => TogetherScreen} />
      <Stack.Screen name="Handbook" getComponent={() => HandbookScreen} />
      <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
      <Stack.Screen name="Glossary" getComponent={() => GlossaryScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Stack.Navigator>
  );
}
