import DataBanner from "@/src/app/DataBanner";
import KeyboardFrame from "@/src/app/KeyboardFrame";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

interface BareFrameProps {
  children: ReactNode;
}

/** The frame of a screen that has neither header nor tabs. */
export default function BareFrame({ children }: BareFrameProps) {
  return (
    <KeyboardFrame>
      <SafeAreaView style={styles.fill}>
        {children}
        <DataBanner />
      </SafeAreaView>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
