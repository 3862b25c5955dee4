import TabBar from "@/src/app/TabBar";
import { TABS } from "@/src/app/tabs";
import TabStack from "@/src/app/TabStack";
import { usePalette } from "@/src/shared/theme/theme";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

// Phones do this by default. In a browser it takes hidden tabs out of the layout and the keyboard's reach.
if (Platform.OS === "web") enableScreens();

const Tabs = createBottomTabNavigator();

// Leaving a tab closes its inner screens, so that no text is ever open in two editors.
const OPTIONS = { headerShown: false, popToTopOnBlur: true };

export default function TabNavigator() {
  const { page, card } = usePalette();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page, card } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator screenOptions={OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={`${name}Tab`}>
            {() => <TabStack first={name} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
