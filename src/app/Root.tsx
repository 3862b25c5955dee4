import CrashBoundary from "@/src/app/CrashBoundary";
import Gate from "@/src/app/Gate";
import Toast from "@/src/app/Toast";
import { useAppLifecycle } from "@/src/shared/hooks/useAppLifecycle";
import { i18n } from "@/src/shared/i18n/i18n";
import { openData } from "@/src/shared/state/lifecycle";
import { DARK, LIGHT } from "@/src/shared/theme/palettes";
import { PaletteContext } from "@/src/shared/theme/theme";
import { FONT_FILES } from "@/src/shared/theme/typography";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

export default function Root() {
  useState(openData);
  useAppLifecycle();
  const palette = useColorScheme() === "dark" ? DARK : LIGHT;
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  if (!fontsLoaded && !fontError) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={palette}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <View style={[styles.fill, { backgroundColor: palette.page }]}>
            <StatusBar />
            <CrashBoundary>
              <Gate />
            </CrashBoundary>
            <Toast />
          </View>
        </SafeAreaProvider>
      </PaletteContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
